import { darkColors, lightColors, TONE_COLORS } from './colors';

const TEXT_COLORS = ['text', 'secondary', 'brandText', 'success', 'warning', 'error'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((foreground) => [
    [foreground, 'page'],
    [foreground, 'surface'],
  ]),
  ...Object.values(TONE_COLORS).map(({ foreground, background }) => [foreground, background]),
  ['onBrand', 'brand'],
  ['onError', 'error'],
  ['onBandSecondary', 'band'],
  ['onBandSecondary', 'gradientEnd'],
];

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  it.each(COLOR_PAIRS)('has a contrast of at least 4.5 for %s on %s', (foreground, background) => {
    const luminances = [colors[foreground], colors[background]].map(calculateLuminance);

    expect(
      (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
