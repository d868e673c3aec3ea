import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { carryToastToNextScreen, hideToast, useToast } from '../services/device/toast';
import { useInForeground } from '../store/hooks';
import { colour, space } from '../theme';
import { IconButton } from './Button';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnounce } from './useAnnounce';

/** Long enough for a slow reader. */
const SHOWN_FOR_MS = 12_000;

/** The latest message, in a strip of its own under the header, where it covers nothing and no keyboard covers it. */
export function Toaster() {
  const { t } = useTranslation();
  const toast = useToast();
  const focused = useIsFocused();
  const text = typeof toast?.text === 'function' ? toast.text() : toast?.text;
  useFocusEffect(carryToastToNextScreen);
  useAnnounce(focused ? text : undefined);
  const inForeground = useInForeground();
  useEffect(() => {
    if (!toast || toast.stays || !focused || !inForeground) return;
    const timer = setTimeout(hideToast, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast, focused, inForeground]);
  if (!toast || !focused) return null;

  const { detail, onPress } = toast;
  const words = (
    <View style={styles.words}>
      <Text variant="smallStrong" colour={colour.onPrimary}>
        {text}
      </Text>
      {detail && (
        <Text variant="small" colour={colour.onPrimary}>
          {detail()}
        </Text>
      )}
    </View>
  );
  function follow() {
    hideToast();
    onPress?.();
  }
  return (
    <Surface role="alert" elevation={0} style={styles.toast}>
      <View style={layout.fill}>
        {onPress ? (
          <Touchable onDark onPress={follow}>
            {words}
          </Touchable>
        ) : (
          words
        )}
      </View>
      <IconButton onDark icon="close" size={20} label={t('common.close')} onPress={hideToast} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    backgroundColor: colour.primaryLight,
  },
  words: { paddingLeft: space.page, paddingVertical: space.tight },
});
