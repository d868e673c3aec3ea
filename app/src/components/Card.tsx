import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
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

export function Card({ children, title, onPress, hint, style }: Props) {
  if (onPress) {
    return (
      <Touchable onPress={onPress} accessibilityHint={hint} style={[styles.card, style]}>
        {children}
      </Touchable>
    );
  }
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <Text variant="strong" level={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colour.card,
    borderRadius: radius.card,
    padding: 14,
    gap: space.tight,
    boxShadow: cardShadow,
  },
});
