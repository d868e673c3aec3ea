import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colour } from '../theme';
import { layout } from './layout';
import { Text } from './Text';

function initialsOf(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(([letter = '']) => letter.toUpperCase());
  return letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters.join('');
}

interface Props {
  name: string;
  above?: string;
  below?: string;
  /** Goes at the end of the line. */
  children?: ReactNode;
}

export function PersonLine({ name, above, below, children }: Props) {
  return (
    <View style={layout.row}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="smallStrong" allowFontScaling={false}>
          {initialsOf(name)}
        </Text>
      </View>
      <View style={[layout.fill, layout.spread]}>
        <View style={layout.shrink}>
          {above !== undefined && <Text variant="caption">{above}</Text>}
          <Text variant="strong">{name}</Text>
          {below !== undefined && <Text variant="small">{below}</Text>}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    borderRadius: 20,
    backgroundColor: colour.tint,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
