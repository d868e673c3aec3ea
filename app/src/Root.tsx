import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Toaster } from './components/Toaster';
import { Navigator } from './navigation/Navigator';
import { createStore } from './store';
import { useAppDispatch } from './store/hooks';
import { start } from './store/session/signIn';
import { useReachability } from './store/sync/hooks';
import { startStrings } from './strings';
import { useChosenLanguage } from './strings/language';
import { cardShadow, colour, COLUMN_WIDTH, paperTheme } from './theme';
import { fontFiles } from './theme/fonts';

startStrings();

function Column() {
  const dispatch = useAppDispatch();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  useEffect(() => void dispatch(start), [dispatch]);
  useReachability();
  useChosenLanguage(null);
  // A browser swaps the font in when it arrives, so a slow line need not wait for it.
  const canDraw = fontsLoaded || fontError !== null || Platform.OS === 'web';
  return (
    <View style={styles.backdrop}>
      <View style={styles.column}>
        {canDraw && <Navigator />}
        <Toaster />
      </View>
    </View>
  );
}

export function Root() {
  const [store] = useState(createStore);
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <ThemeProvider theme={paperTheme}>
          <StatusBar style="light" />
          <Column />
        </ThemeProvider>
      </SafeAreaProvider>
    </Provider>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: colour.tint },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, overflow: 'hidden', boxShadow: cardShadow },
});
