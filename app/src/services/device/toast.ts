import Toast from 'react-native-toast-message';

interface Options {
  detail?: string;
  /** For news that must not be missed: it stays until it is tapped or closed. */
  stays?: boolean;
  onPress?: () => void;
}

export function showToast(text: string, { detail, stays = false, onPress }: Options = {}): void {
  Toast.show({
    type: 'message',
    text1: text,
    text2: detail,
    autoHide: !stays,
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
}

export const hideToast = (): void => Toast.hide();
