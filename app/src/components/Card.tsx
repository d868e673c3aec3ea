import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';
import { cardShadow, colour, radius, space } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  title?: string;
  onPress?: () => void;
  /** What tapping does, for screen readers. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** Paper's own `onPress` would not tell a screen reader that the card is a button. */
function Face({ children, title, onPress, hint, style }: Props) {
  if (onPress) {
    return (
      <Touchable onPress={onPress} accessibilityHint={hint} style={style}>
        {children}
      </Touchable>
    );
  }
  return (
    <View style={style}>
      {title !== undefined && (
        <Text variant="strong" level={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

/** These place and outline the card itself. The rest of a style arranges what is in it. */
const OF_THE_FRAME = /^(margin|border|background|alignSelf|width|m..Width|flex(Grow|Shrink|Basis)?$)/;

export function Card({ style, ...props }: Props) {
  const rules = Object.entries(StyleSheet.flatten(style) ?? {});
  const part = (frame: boolean) =>
    Object.fromEntries(rules.filter(([name]) => OF_THE_FRAME.test(name) === frame));
  return (
    <PaperCard mode="contained" style={[styles.frame, part(true)]} contentStyle={styles.grown}>
      <Face {...props} style={[styles.face, styles.grown, part(false)]} />
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colour.card, borderRadius: radius.card, boxShadow: cardShadow },
  grown: { flexGrow: 1 },
  face: { borderRadius: radius.card, paddingHorizontal: 14, paddingVertical: space.gap, gap: space.tight },
});
