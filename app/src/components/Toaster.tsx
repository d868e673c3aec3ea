import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { colour, radius, space } from '../theme';
import { IconButton } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnounce } from './useAnnounce';

/** High enough to leave a floating button or the tab bar free. */
const ABOVE_CONTROLS = 84;

function Message({ text1, text2, onPress, hide }: ToastConfigParams<unknown>) {
  const { t } = useTranslation();
  useAnnounce(text1);
  return (
    <Surface role="alert" elevation={2} style={styles.toast}>
      <Touchable onDark onPress={onPress} style={styles.words}>
        <Text variant="smallStrong" colour={colour.onPrimary}>
          {text1}
        </Text>
        {text2 ? (
          <Text variant="small" colour={colour.onPrimary}>
            {text2}
          </Text>
        ) : null}
      </Touchable>
      <IconButton onDark icon="close" size={20} label={t('common.close')} onPress={() => hide()} />
    </Surface>
  );
}

const config = {
  message: (params: ToastConfigParams<unknown>) => params.isVisible && <Message {...params} />,
};

export function Toaster() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={bottom + ABOVE_CONTROLS}
      visibilityTime={5000}
      swipeable={false}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.page,
    borderRadius: radius.control,
    backgroundColor: colour.primaryLight,
  },
  words: { flex: 1, justifyContent: 'center', paddingLeft: space.page, paddingVertical: space.tight },
});
