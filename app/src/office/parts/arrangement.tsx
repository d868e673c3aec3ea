import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme';

export const useWide = () => useWindowDimensions().width >= 900;

/** Side by side while there is room. With a `width`, each takes an equal share of at least that. */
export function Wrap({ children, width }: { children: ReactNode; width?: number }) {
  return (
    <View style={styles.wrap}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={[styles.part, width !== undefined && { flexGrow: 1, flexBasis: width }]}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  part: { flexShrink: 1, minWidth: 0, gap: space.tight },
});
