import { useFocusEffect } from '@react-navigation/native';
import { t } from 'i18next';
import { useCallback } from 'react';
import { Platform } from 'react-native';

export function setBrowserTitle(title: string): void {
  if (Platform.OS === 'web') document.title = t('common.pair', { first: title, second: t('appName') });
}

/** Set here and not as a navigation option, because changing an option redraws the whole stack. */
export function useBrowserTitle(title: string): void {
  useFocusEffect(useCallback(() => setBrowserTitle(title), [title]));
}
