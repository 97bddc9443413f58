import type { TextStyle } from 'react-native';

export const SCREEN_PADDING = 16;
export const LIST_GAP = 10;
export const MIN_TOUCH_SIZE = 44;

export type Spacing = 0 | 2 | 4 | 6 | 8 | 10 | 12 | 16 | 20 | 24 | 32;

export const CORNER_RADII = {
  badge: 8,
  tile: 12,
  row: 14,
  card: 16,
  figure: 18,
  band: 24,
  sheet: 28,
};

/** Only floating layers have a shadow. */
export const FLOATING_SHADOW = '0 4px 10px rgba(0, 0, 0, 0.18)';

export const TEXT_VARIANTS = {
  figure: { fontSize: 38, lineHeight: 46, fontWeight: '700', letterSpacing: -0.5 },
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: '700' },
  amount: { fontSize: 15, lineHeight: 22, fontWeight: '600', fontVariant: ['tabular-nums'] },
  smallStrong: { fontSize: 14, lineHeight: 18, fontWeight: '700' },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '500' },
  detail: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  chip: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  footnote: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
