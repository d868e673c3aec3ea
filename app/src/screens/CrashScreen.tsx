import { useEffect, useState } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Placeholder } from '../components/Placeholder';
import { Page } from '../components/scrolling';
import { Text } from '../components/Text';
import { setBrowserTitle } from '../components/useBrowserTitle';
import { startAgain } from '../services/device/release';
import { useAppDispatch } from '../store/hooks';
import { dropCache } from '../store/persistence';
import { colour } from '../theme';

/** Stands in for a screen that threw while it was being drawn. */
export function CrashScreen({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  useEffect(() => setBrowserTitle(t('crash.title')), [t]);
  async function onPress() {
    setBusy(true);
    const online = await dispatch(dropCache);
    if (!(await startAgain({ error, online }))) resetErrorBoundary();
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
