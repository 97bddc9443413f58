export const lightColors = {
  page: '#f5f6f7',
  surface: '#ffffff',
  inset: '#eceff1',
  border: '#dde3e6',
  text: '#1a1f23',
  secondary: '#5f6b73',
  brand: '#03444a',
  brandText: '#023a3f',
  brandTint: '#eaf6f7',
  onBrand: '#ffffff',
  /** The header band stays dark in both themes. */
  band: '#03444a',
  onBand: '#ffffff',
  onBandSecondary: '#cddadb',
  bandControl: 'rgba(255, 255, 255, 0.16)',
  backdrop: 'rgba(0, 0, 0, 0.55)',
  gradientStart: '#022f33',
  gradientEnd: '#0b5e66',
  accent: '#0d8f96',
  accentSoft: '#9ad3da',
  success: '#157f3c',
  successTint: '#ecfdf3',
  warning: '#b54708',
  warningTint: '#fffaeb',
  error: '#b42318',
  errorTint: '#fef3f2',
  onError: '#ffffff',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  page: '#121212',
  surface: '#1e1e1e',
  inset: '#262626',
  border: '#33393d',
  text: '#eceff1',
  secondary: '#aeb7bd',
  brand: '#9ad3da',
  brandText: '#b7e1e6',
  brandTint: '#0b2a2d',
  onBrand: '#03444a',
  gradientStart: '#01191c',
  gradientEnd: '#03444a',
  accent: '#00a8a8',
  accentSoft: '#0b5e66',
  success: '#9ccc4f',
  successTint: '#1c2a10',
  warning: '#e8c45a',
  warningTint: '#332a10',
  error: '#f97066',
  errorTint: '#2e1512',
  onError: '#2e1512',
};

export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'secondary', background: 'inset' },
  brand: { foreground: 'brandText', background: 'brandTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
};
