import {
  DarkTheme,
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { navigationRef } from '../../Services/NavigationService';
import { useConnectionMonitor } from '../../Stores/Connection/useConnectionMonitor';
import { useAppSelector } from '../../Stores/Hooks';
import { selectIsSessionRestored } from '../../Stores/Session/SessionSlice';
import { selectThemePreference } from '../../Stores/Settings/SettingsSlice';
import { darkColors, lightColors, ThemeContext, type ThemeName } from '../../Theme';
import { CrashBoundary } from './CrashBoundary';
import { RootNavigator } from './RootNavigator';
import type { ScreenParams } from './Routes';
import { ToastHost } from './ToastHost';

const NAVIGATION_THEMES: Record<ThemeName, Theme> = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: lightColors.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: darkColors.background } },
};

const LINKING: LinkingOptions<ScreenParams> = {
  prefixes: ['trachtblick://'],
  config: {
    screens: {
      Tabs: {
        screens: {
          ApiariesTab: {
            initialRouteName: 'Apiaries',
            screens: { Apiaries: 'apiaries', ApiaryDetail: 'apiary/:apiaryId' },
          },
        },
      },
    },
  },
};

export function RootScreen(): ReactElement | null {
  const isSessionRestored = useAppSelector(selectIsSessionRestored);
  const themePreference = useAppSelector(selectThemePreference);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = themePreference === 'system' ? systemThemeName : themePreference;
  useConnectionMonitor();

  if (!isSessionRestored) {
    return null;
  }
  return (
    <ThemeContext value={themeName}>
      <StatusBar barStyle={themeName === 'dark' ? 'light-content' : 'dark-content'} />
      <CrashBoundary>
        <NavigationContainer
          ref={navigationRef}
          theme={NAVIGATION_THEMES[themeName]}
          linking={LINKING}
        >
          <RootNavigator />
        </NavigationContainer>
      </CrashBoundary>
      <ToastHost />
    </ThemeContext>
  );
}
