import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { RootScreen } from './Containers/Root/RootScreen';
import { i18n } from './Localization';
import type { Runtime } from './Runtime';
import { ServicesContext } from './Services/Services';

export function App({ runtime }: { runtime: Runtime }): ReactElement {
  return (
    <ServicesContext value={runtime.services}>
      <Provider store={runtime.store}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <GestureHandlerRootView>
              <KeyboardProvider>
                <RootScreen />
              </KeyboardProvider>
            </GestureHandlerRootView>
          </SafeAreaProvider>
        </I18nextProvider>
      </Provider>
    </ServicesContext>
  );
}
