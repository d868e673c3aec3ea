import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Navigator } from './navigation/Navigator';
import { CrashScreen } from './screens/CrashScreen';
import { watchOtherTabs } from './services/device/storage';
import { createStore } from './store/create';
import { useAppDispatch, useAppSelector } from './store/hooks';
import { restorePreferences } from './store/preferences';
import { followOtherTab, start } from './store/session/signIn';
import { useReachability } from './store/sync/hooks';
import { startStrings } from './strings';
import { useChosenLanguage } from './strings/language';
import { paperTheme } from './theme';
import { useAppFonts } from './theme/useAppFonts';

startStrings();

function App() {
  const dispatch = useAppDispatch();
  const canDraw = useAppFonts();
  useEffect(() => void dispatch(restorePreferences).then(() => dispatch(start)), [dispatch]);
  useEffect(() => watchOtherTabs((name, value) => void dispatch(followOtherTab(name, value))), [dispatch]);
  useReachability();
  useChosenLanguage(useAppSelector((state) => state.preferences.language));
  return <ErrorBoundary FallbackComponent={CrashScreen}>{canDraw && <Navigator />}</ErrorBoundary>;
}

export function Root() {
  const [store] = useState(createStore);
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <ThemeProvider theme={paperTheme}>
          <StatusBar style="light" />
          <App />
        </ThemeProvider>
      </SafeAreaProvider>
    </Provider>
  );
}
