import { useEffect, useState } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Placeholder } from '../components/Placeholder';
import { Page } from '../components/scrolling';
import { Text } from '../components/Text';
import { setBrowserTitle } from '../components/useBrowserTitle';
import { useAppDispatch } from '../store/hooks';
import { dropCache } from '../store/persistence';
import { colour } from '../theme';

/** Stands in for a screen that threw while it was being drawn. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  useEffect(() => setBrowserTitle(t('crash.title')), [t]);
  async function onPress() {
    setBusy(true);
    await dispatch(dropCache);
    // A browser would otherwise open the same screen again, from its address.
    if (Platform.OS === 'web') window.history.replaceState(null, '', '/app/');
    resetErrorBoundary();
  }
  return (
    <SafeAreaView role="main" style={styles.ground}>
      <Page>
        <Text variant="heading" level={1} centred>
          {t('appName')}
        </Text>
        <Placeholder
          icon="alert"
          title={t('crash.title')}
          help={t('crash.help')}
          action={{ label: t('crash.restart'), busy, onPress }}
        />
      </Page>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ ground: { flex: 1, backgroundColor: colour.page } });
