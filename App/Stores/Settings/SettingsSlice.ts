import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getDeviceLanguage, type Language } from '../../Localization';
import type { ThemeName } from '../../Theme';

export type ThemePreference = ThemeName | 'system';

interface SettingsState {
  language: Language;
  themePreference: ThemePreference;
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: (): SettingsState => ({ language: getDeviceLanguage(), themePreference: 'system' }),
  reducers: {
    languageChanged(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
    themePreferenceChanged(state, action: PayloadAction<ThemePreference>) {
      state.themePreference = action.payload;
    },
  },
  selectors: {
    selectLanguage: state => state.language,
    selectThemePreference: state => state.themePreference,
  },
});

export const { languageChanged, themePreferenceChanged } = settingsSlice.actions;
export const { selectLanguage, selectThemePreference } = settingsSlice.selectors;
