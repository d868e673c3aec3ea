import { StyleSheet, View } from 'react-native';
import { colour, space } from '../theme';
import { layout } from './layout';
import { Text } from './Text';

export type Fact = readonly [label: string, value: string | null];

/** Label and value rows. A value too long for its line moves under its label; a `null` one is left out. */
export function Facts({ facts }: { facts: readonly Fact[] }) {
  return (
    <View style={styles.list}>
      {facts.map(
        ([label, value], index) =>
          value !== null && (
            <View key={index} style={[layout.spread, styles.row]}>
              <Text variant="small" colour={colour.body} selectable style={layout.shrink}>
                {label}
              </Text>
              <Text variant="smallStrong" selectable style={layout.shrink}>
                {value}
              </Text>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: -space.tight / 2 },
  row: { paddingVertical: space.tight, borderTopWidth: 1, borderTopColor: colour.divider },
});
