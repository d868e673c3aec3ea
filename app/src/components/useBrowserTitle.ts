import { useFocusEffect } from '@react-navigation/native';
import { t } from 'i18next';
import { useCallback } from 'react';
import { Platform } from 'react-native';

/** Set here and not as a navigation option, because changing an option redraws the whole stack. */
export function useBrowserTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = t('common.pair', { first: title, second: t('appName') });
    }, [title]),
  );
}
