import { StyleSheet } from 'react-native';
import { colour, radius, space } from '../theme';

/** Arrangements that many screens share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** A browser would otherwise keep text as wide as its longest word. */
  shrink: { flexShrink: 1, minWidth: 0 },
  page: { padding: space.page, gap: space.gap, flexGrow: 1 },
  stack: { gap: space.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  /** Two things at the ends of a line, which drop to two lines when the text is large. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.gap,
  },
  tinted: {
    backgroundColor: colour.tint,
    borderRadius: radius.control,
    paddingHorizontal: space.gap,
    paddingVertical: space.tight,
  },
});
