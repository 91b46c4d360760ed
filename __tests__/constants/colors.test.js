import { DARK_COLORS, FIXED_COLORS, LIGHT_COLORS } from '../../src/constants/colors';

const TONES = ['neutral', 'accent', 'success', 'warning', 'error'];
const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findLowContrastPairs(textColors, surfaceColors) {
  const pairs = textColors.flatMap((text) => surfaceColors.map((surface) => [text, surface]));
  return pairs.filter((pair) => {
    const [darker, lighter] = pair.map(getLuminance).sort((first, second) => first - second);
    return (lighter + 0.05) / (darker + 0.05) < MIN_TEXT_CONTRAST;
  });
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every %s text colour is readable on every surface', (_name, colors) => {
  const { primary, secondary, tertiary } = colors.text;
  const textColors = [primary, secondary, tertiary, ...TONES.map((tone) => colors[tone].text)];
  const surfaces = [
    colors.page,
    colors.card,
    colors.inset,
    ...TONES.map((tone) => colors[tone].fill),
  ];

  expect(findLowContrastPairs(textColors, surfaces)).toEqual([]);
});

test('white text is readable across both progress gradients', () => {
  const gradientStops = Object.values(FIXED_COLORS.folderGradients).flat();

  expect(findLowContrastPairs([FIXED_COLORS.white], gradientStops)).toEqual([]);
});
