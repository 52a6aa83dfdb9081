import { darkColors, heroColors, lightColors, type ColorName } from '../../config/colors';

const TONES = ['primary', 'success', 'warning', 'danger', 'neutral'] as const;
const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...(['text', 'textSecondary', ...TONES] as const).flatMap((color): [ColorName, ColorName][] => [
    [color, 'background'],
    [color, 'card'],
  ]),
  ...TONES.map((tone): [ColorName, ColorName] => [tone, `${tone}Tint`]),
  ['text', 'primaryTint'],
  ['textSecondary', 'fill'],
  ['onPrimary', 'primary'],
  ['onBadge', 'badge'],
  ['onWhatsApp', 'whatsApp'],
];

/** Relative luminance as defined by WCAG 2. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

it.each(heroColors.gradient)('gives secondary hero text on %s a contrast of 4.5', (background) => {
  expect(getContrastRatio(heroColors.textSecondary, background)).toBeGreaterThanOrEqual(4.5);
});
