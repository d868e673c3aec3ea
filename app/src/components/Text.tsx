import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { typeScale } from '../theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  colour?: string;
  centred?: boolean;
  /** Marks it as a heading for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', colour, centred, level, style, ...rest }: Props) {
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[variants[variant], colour !== undefined && { color: colour }, centred && styles.centred, style]}
    />
  );
}

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
