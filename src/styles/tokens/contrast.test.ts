import { type ColorName, darkColors, lightColors } from './colors';
import { tones } from './tones';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(firstColor: string, secondColor: string): number {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

function combineColors(texts: ColorName[], backgrounds: ColorName[]) {
  return texts.flatMap((text) => backgrounds.map((background) => [text, background] as const));
}

const COLOR_PAIRS = [
  ...combineColors(
    ['heading', 'text', 'muted', 'primary', 'error', 'rewardText', 'reportText', 'plantingText'],
    ['background', 'surface', 'inset'],
  ),
  ...combineColors(['onDeep', 'onDeepMuted', 'rewardOnDeep'], ['deepGreen', 'deepGreenLight']),
  ...combineColors(['onPrimary'], ['primary']),
  ...combineColors(['onReward'], ['reward']),
  ...Object.values(tones).flatMap(({ text, tint }) => combineColors([text, 'muted'], [tint])),
];

const THEMES = [
  ['light', lightColors],
  ['dark', darkColors],
] as const;

it.each(THEMES)('gives all text a contrast of 4.5 in the %s theme', (_, colors) => {
  const weakPairs = COLOR_PAIRS.filter(
    ([text, background]) => getContrast(colors[text], colors[background]) < MIN_TEXT_CONTRAST,
  );
  expect(weakPairs).toEqual([]);
});

it.each(THEMES)('gives the border of a field a contrast of 3 in the %s theme', (_, colors) => {
  expect(getContrast(colors.borderStrong, colors.surface)).toBeGreaterThan(MIN_CONTROL_CONTRAST);
});
