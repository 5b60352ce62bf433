import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Toasts } from './components/common/toast';
import { GestureRoot } from './components/layout/gestures';
import { RuntimeContext } from './hooks/useRuntime';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { StartUp } from './navigation/StartUp';
import type { Runtime } from './runtime/startRuntime';

export function App({ runtime }: { runtime: Runtime }) {
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <I18nextProvider i18n={i18n}>
          <GestureRoot>
            <SafeAreaProvider>
              <StartUp>
                <RootNavigator />
              </StartUp>
              <Toasts />
            </SafeAreaProvider>
          </GestureRoot>
        </I18nextProvider>
      </Provider>
    </RuntimeContext>
  );
}
