import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme';

/** The narrowest page, in points of unscaled text, on which two cards fit side by side. */
const TWO_COLUMNS = 300;

/** Two columns, or one when the text is large for the screen. A card left over takes its whole row. */
export function Grid({ children }: { children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale < TWO_COLUMNS ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { flexBasis: cellWidth }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.gap / 2 },
  // A browser reports no font scale. There, a card whose longest word will not fit takes a row.
  cell: { flexGrow: 1, minWidth: 'auto', maxWidth: '100%', padding: space.gap / 2 },
});
