import { StyleSheet, View } from 'react-native';
import { colour, space } from '../theme';
import { layout } from './layout';
import { Text } from './Text';

export interface Figure {
  value: string;
  caption: string;
  short?: boolean;
}

/** A tinted row of numbers with their captions. */
export function Figures({ figures, live }: { figures: readonly Figure[]; live?: boolean }) {
  return (
    <View style={[layout.tinted, styles.row]} aria-live={live ? 'polite' : undefined}>
      {figures.map(({ value, caption, short }) => (
        <View key={caption} accessible style={styles.figure}>
          <Text variant="heading" centred colour={short ? colour.danger : undefined}>
            {value}
          </Text>
          <Text variant="caption" centred>
            {caption}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
  figure: { flexGrow: 1, flexShrink: 1 },
});
