import { DefaultTheme } from 'react-native-paper';

export const colour = {
  primary: '#002957',
  primaryLight: '#1a4a7a',
  heroEnd: '#274c77',
  onPrimary: '#ffffff',
  page: '#f8f9fa',
  card: '#ffffff',
  tint: '#e9f0f7',
  body: '#495057',
  muted: '#636c74',
  divider: '#e9ecef',
  rail: '#c9d6e4',
  outline: '#7f8891',
  success: '#1a7a32',
  danger: '#cb2839',
  warning: '#a85200',
  /** Never for text. */
  accent: '#ff9f43',
  scrim: 'rgba(0, 0, 0, 0.5)',
  pressedOnLight: 'rgba(0, 41, 87, 0.12)',
  pressedOnDark: 'rgba(255, 255, 255, 0.24)',
} as const;

/** Pairs of text and ground, for chips and notices. */
export const tone = {
  pending: { ink: '#856404', ground: '#fff3cd' },
  approved: { ink: '#155724', ground: '#d4edda' },
  rejected: { ink: '#721c24', ground: '#f8d7da' },
  cancelled: { ink: colour.body, ground: colour.divider },
  plain: { ink: colour.primary, ground: colour.tint },
} as const;

export const radius = { card: 16, control: 12, chip: 20, hero: 28 } as const;
export const space = { page: 16, gap: 12, tight: 8 } as const;
export const TARGET = 48;
export const COLUMN_WIDTH = 560;
export const cardShadow = '0 2px 8px rgba(0, 0, 0, 0.08)';

export const font = { regular: 'Mukta_400Regular', semibold: 'Mukta_600SemiBold' } as const;

/** Mukta's own ascent and descent. iOS trims a shorter line at the top, where Devanagari has its marks. */
const LINE_HEIGHT = 1.662;
const sized = (fontSize: number) => ({ fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT) });

export const typeScale = {
  title: { fontFamily: font.semibold, ...sized(22), color: colour.primary },
  heading: { fontFamily: font.semibold, ...sized(18), color: colour.primary },
  strong: { fontFamily: font.semibold, ...sized(16), color: colour.primary },
  body: { fontFamily: font.regular, ...sized(16), color: colour.body },
  smallStrong: { fontFamily: font.semibold, ...sized(14), color: colour.primary },
  small: { fontFamily: font.regular, ...sized(14), color: colour.muted },
  caption: { fontFamily: font.regular, ...sized(12), color: colour.muted },
} as const;

export const paperTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colour.primary, outlineVariant: colour.rail },
  fonts: {
    ...DefaultTheme.fonts,
    labelLarge: { fontFamily: font.semibold, ...sized(16), fontWeight: 'normal', letterSpacing: 0 } as const,
  },
};
