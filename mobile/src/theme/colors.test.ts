import { PALETTES, TONES, type ColorName } from './colors';

function getLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((start) => {
    const channel = parseInt(hexColor.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string) {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const TEXT_PAIRS = [
  ...Object.values(TONES).flatMap(({ foreground, container }) => [
    [foreground, container],
    [foreground, 'background'],
    [foreground, 'surface'],
    ['text', container],
    ['textSecondary', container],
  ]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['primary', 'warningContainer'],
  ['textSecondary', 'track'],
] as [ColorName, ColorName][];

describe.each(Object.entries(PALETTES))('%s palette', (_variant, palettes) => {
  test.each(Object.entries(palettes))('has a text contrast of 4.5:1 in %s', (_scheme, colors) => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });
});
