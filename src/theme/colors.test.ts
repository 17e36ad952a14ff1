import { type ColorName, darkColors, lightColors, TONES } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance as defined by WCAG 2. */
function calculateLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, channelIndex) => {
    const channel = parseInt(hexColor.slice(1 + 2 * channelIndex, 3 + 2 * channelIndex), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function calculateContrast(firstColor: string, secondColor: string) {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COLOR_PAIRS: (readonly [ColorName, ColorName])[] = [
  ['onPrimary', 'primary'],
  ['primaryTint', 'text'],
  ...Object.values(TONES).flatMap(({ color, tint }) => [
    ...(['background', 'surface', 'inset', tint] as const).map((fill) => [color, fill] as const),
    ['text', tint] as const,
    ['textSecondary', tint] as const,
  ]),
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s text colours reach a contrast of 4.5 on their backgrounds', (_, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    ([foreground, background]) =>
      calculateContrast(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST,
  );
  expect(failingPairs).toEqual([]);
});
