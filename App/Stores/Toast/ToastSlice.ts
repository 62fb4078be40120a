import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Toast {
  kind: 'success' | 'error' | 'offline' | 'demo';
  /** Required for `success` and `error`; the other kinds have a fixed text. */
  message?: string;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { current: null as Toast | null },
  reducers: {
    toastShown(state, action: PayloadAction<Toast>) {
      state.current = action.payload;
    },
    toastDismissed(state) {
      state.current = null;
    },
  },
  selectors: { selectToast: state => state.current },
});

export const { toastDismissed, toastShown } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
