import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { colour, space } from '../../theme';
import { Button, type ButtonProps } from '../Button';

/** Holds a long form's button, and what is said about it, in view above the keyboard. */
export function Footer({ children, button }: { children: ReactNode; button: ButtonProps }) {
  return (
    <View style={styles.footer}>
      <Divider style={styles.edge} />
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
  },
  edge: { position: 'absolute', top: 0, left: 0, right: 0 },
  messages: { flexGrow: 0 },
  spaced: { gap: space.tight },
});
