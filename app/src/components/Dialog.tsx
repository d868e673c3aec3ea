import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colour, COLUMN_WIDTH, radius, space } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { useBrowserBack } from './useBrowserBack';

const LARGE_SCREEN = 700;

interface Props {
  title: string;
  children: ReactNode;
  /** The way out, which Android's back button, the browser's Back and Escape also take. */
  dismiss: Pick<ButtonProps, 'label' | 'onPress'>;
  confirm?: ButtonProps;
  /** As wide as the screen, for a calendar's 48-point days. */
  wide?: boolean;
}

/**
 * A question at the foot of a phone's screen, within a thumb's reach, or in the middle of a larger one.
 * Open for as long as it is rendered.
 */
export function Dialog({ title, children, dismiss, confirm, wide }: Props) {
  const insets = useSafeAreaInsets();
  const large = useWindowDimensions().width > LARGE_SCREEN;
  useBrowserBack(() => dismiss.onPress());
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dismiss.onPress}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, large && styles.centred]}>
        <View
          style={[
            styles.place,
            !wide && styles.margins,
            { marginTop: insets.top, marginBottom: insets.bottom },
          ]}
        >
          <View style={styles.sheet}>
            <ScrollView
              style={styles.scroller}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
            >
              <Text variant="heading" level={2}>
                {title}
              </Text>
              {children}
            </ScrollView>
            <View style={styles.buttons}>
              <Button look="outline" {...dismiss} style={styles.button} />
              {confirm && <Button {...confirm} style={styles.button} />}
            </View>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colour.scrim },
  centred: { justifyContent: 'center' },
  place: { width: '100%', maxWidth: COLUMN_WIDTH, flexShrink: 1 },
  margins: { padding: space.page },
  scroller: { flexGrow: 0 },
  sheet: { flexShrink: 1, backgroundColor: colour.card, borderRadius: radius.card },
  content: { gap: space.gap, padding: space.page, paddingBottom: space.tight },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.gap,
    padding: space.page,
    paddingTop: space.tight,
  },
  button: { flexGrow: 1, flexShrink: 1, minWidth: 120 },
});
