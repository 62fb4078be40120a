import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOffline: false },
  reducers: {
    /** `isOffline` is true without a network and when the API is unreachable. */
    connectionChanged(state, action: PayloadAction<{ isOffline: boolean }>) {
      state.isOffline = action.payload.isOffline;
    },
  },
  selectors: { selectIsOffline: state => state.isOffline },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;
