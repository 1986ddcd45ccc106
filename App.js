import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import AppNavigator from './src/AppNavigator';
import { AppContext } from './src/Context/AppContext';
import AppThemeProvider from './src/Context/AppThemeProvider';
import { getAppInstance } from './src/Context/appInstance';
import ToastHost from './src/Controls/ToastHost';
import ErrorBoundary from './src/Screens/Launch/ErrorBoundary';

const App = ({ services }) => {
  const app = getAppInstance(services);

  useEffect(() => {
    app.controllers.launch.start();
  }, [app]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StoreProvider store={app.store}>
            <I18nextProvider i18n={app.i18n}>
              <AppContext value={app}>
                <AppThemeProvider>
                  <StatusBar barStyle="light-content" />
                  <ErrorBoundary>
                    {hasCrashed => (
                      <AppNavigator canResumeInterview={!hasCrashed} />
                    )}
                  </ErrorBoundary>
                  <ToastHost />
                </AppThemeProvider>
              </AppContext>
            </I18nextProvider>
          </StoreProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default App;
