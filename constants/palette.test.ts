import { type ColorName, darkPalette, lightPalette, tones } from './palette';

function getLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

type ColorPair = [foreground: ColorName, background: ColorName];

const textPairs: ColorPair[] = [
  ...(['text', 'secondary', 'muted', 'accent'] as const).flatMap((color): ColorPair[] => [
    [color, 'background'],
    [color, 'surface'],
    [color, 'recessed'],
  ]),
  ...tones.flatMap((tone): ColorPair[] => [
    [tone, `${tone}Tint`],
    [tone, 'surface'],
  ]),
  ['text', 'raised'],
  ['secondary', 'raised'],
  ['onAccent', 'accent'],
  ['onAccent', 'error'],
  ['onInverse', 'inverse'],
  ['onHeroMuted', 'heroEnd'],
  ['white', 'counter'],
];

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('%s palette', (_scheme, palette) => {
  test('every text pair has a contrast ratio of at least 4.5', () => {
    const failingPairs = textPairs.filter(
      ([foreground, background]) =>
        getContrastRatio(palette[foreground], palette[background]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });

  test('control outlines have a contrast ratio of at least 3', () => {
    expect(getContrastRatio(palette.outline, palette.surface)).toBeGreaterThanOrEqual(3);
  });
});
