import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from 'react-native-paper';
import { colour, font } from '../theme';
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
  below?: string | readonly string[];
  /** Goes at the end of the name's line. */
  children?: ReactNode;
}

export function PersonLine({ name, above, below = [], children }: Props) {
  return (
    <View style={layout.row}>
      <Avatar.Text
        aria-hidden
        size={40}
        label={initialsOf(name)}
        color={colour.primary}
        style={styles.avatar}
        labelStyle={styles.initials}
        maxFontSizeMultiplier={1}
      />
      <View style={layout.fill}>
        {above !== undefined && <Text variant="caption">{above}</Text>}
        <View style={layout.spread}>
          <Text variant="strong" style={layout.shrink}>
            {name}
          </Text>
          {children}
        </View>
        {[below].flat().map((line, index) => (
          <Text key={index} variant="small">
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { backgroundColor: colour.tint },
  initials: { fontFamily: font.semibold, fontSize: 14, lineHeight: 40 },
});
