import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AuthResponse, UserResponse } from '../../Models/Generated/api';

export interface SessionState {
  /** Held in memory and in the keychain, never in AsyncStorage. */
  accessToken: string | null;
  user: UserResponse | null;
  hasAcceptedAssistantNotice: boolean;
  /** True once the persisted state and the keychain have been read. */
  isRestored: boolean;
}

const initialState: SessionState = {
  accessToken: null,
  user: null,
  hasAcceptedAssistantNotice: false,
  isRestored: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored(state, action: PayloadAction<{ accessToken: string | null }>) {
      // The iOS keychain survives a reinstallation; a token without its user is not a session.
      state.accessToken = state.user ? action.payload.accessToken : null;
      state.isRestored = true;
    },
    signedIn: (_, action: PayloadAction<AuthResponse>) => ({
      ...initialState,
      ...action.payload,
      isRestored: true,
    }),
    signedOut: () => ({ ...initialState, isRestored: true }),
    accessTokenRefreshed(state, action: PayloadAction<string>) {
      if (state.accessToken !== null) {
        state.accessToken = action.payload;
      }
    },
    userUpdated(state, action: PayloadAction<UserResponse>) {
      if (state.user?.id === action.payload.id) {
        state.user = action.payload;
      }
    },
    assistantNoticeAccepted(state) {
      state.hasAcceptedAssistantNotice = true;
    },
  },
  selectors: {
    selectAccessToken: state => state.accessToken,
    selectHasAcceptedAssistantNotice: state => state.hasAcceptedAssistantNotice,
    selectIsDemo: state => state.user?.isDemo ?? false,
    selectIsSessionRestored: state => state.isRestored,
    selectIsSignedIn: state => state.accessToken !== null,
    selectUser: state => state.user,
  },
});

export const {
  accessTokenRefreshed,
  assistantNoticeAccepted,
  sessionRestored,
  signedIn,
  signedOut,
  userUpdated,
} = sessionSlice.actions;

export const {
  selectAccessToken,
  selectHasAcceptedAssistantNotice,
  selectIsDemo,
  selectIsSessionRestored,
  selectIsSignedIn,
  selectUser,
} = sessionSlice.selectors;
