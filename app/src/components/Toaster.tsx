import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Surface } from 'react-native-paper';
import { carryToastToNextScreen, hideToast, useToast } from '../services/device/toast';
import { colour, space } from '../theme';
import { IconButton } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnounce } from './useAnnounce';

/** The latest message, in a strip of its own under the header, where it covers nothing and no keyboard covers it. */
export function Toaster() {
  const { t } = useTranslation();
  const toast = useToast();
  const focused = useIsFocused();
  const text = typeof toast?.text === 'function' ? toast.text() : toast?.text;
  useFocusEffect(carryToastToNextScreen);
  useAnnounce(focused ? text : undefined);
  if (!toast || !focused) return null;

  function onPress() {
    hideToast();
    toast?.onPress?.();
  }
  return (
    <Surface role="alert" elevation={0} style={styles.toast}>
      <Touchable onDark onPress={onPress} style={styles.words}>
        <Text variant="smallStrong" colour={colour.onPrimary}>
          {text}
        </Text>
        {toast.detail !== undefined && (
          <Text variant="small" colour={colour.onPrimary}>
            {toast.detail}
          </Text>
        )}
      </Touchable>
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
  words: { flex: 1, justifyContent: 'center', paddingLeft: space.page, paddingVertical: space.tight },
});
