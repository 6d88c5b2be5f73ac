import { DARK_COLORS, LIGHT_COLORS, TONES } from './colors';

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...['background', 'surface', 'fill'].flatMap((background) =>
    ['text', 'textSecondary', ...TONES].map((text) => [text, background]),
  ),
  ...TONES.flatMap((tone) => [tone, 'text', 'textSecondary'].map((text) => [text, `${tone}Tint`])),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['text', 'selectedSegment'],
  ['onToast', 'toast'],
  ['toastAction', 'toast'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s colors', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
