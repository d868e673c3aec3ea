import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colour, space } from '../theme';

interface Props {
  children: ReactNode;
  /** The colour of the dot. Without one, the line only passes by. */
  dot?: string;
  hollow?: boolean;
  last?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TimelineStop({ children, dot, hollow, last, style }: Props) {
  return (
    <View style={[styles.stop, style]}>
      <View style={styles.track}>
        {!last && <View style={[styles.line, dot !== undefined && styles.fromDot]} />}
        {dot !== undefined && (
          <View style={[styles.dot, { borderColor: dot, backgroundColor: hollow ? colour.card : dot }]} />
        )}
      </View>
      <View style={[styles.content, !last && styles.spaced]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: 10 },
  track: { width: 12, alignItems: 'center' },
  line: { position: 'absolute', top: 0, bottom: -6, width: 2, backgroundColor: colour.rail },
  fromDot: { top: 12 },
  dot: { width: 12, height: 12, borderRadius: 6, borderWidth: 2, marginTop: 6 },
  content: { flex: 1 },
  spaced: { paddingBottom: space.gap },
});
