import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colour, space } from '../../theme';
import { Button, type ButtonProps } from '../Button';

/** Holds a long form's button, and what is said about it, in view above the keyboard. */
export function Footer({ children, button }: { children: ReactNode; button: ButtonProps }) {
  return (
    <View style={styles.footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.messages}
        contentContainerStyle={styles.spaced}
      >
        {children}
      </ScrollView>
      <Button {...button} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    maxHeight: '50%',
    gap: 6,
    paddingHorizontal: space.page,
    paddingBottom: space.gap,
    paddingTop: 6,
    backgroundColor: colour.card,
    borderTopWidth: 1,
    borderTopColor: colour.divider,
  },
  messages: { flexGrow: 0 },
  spaced: { gap: space.tight },
});
