export const lightColors = {
  background: '#F3F5FB',
  card: '#FFFFFF',
  border: '#E3E8F2',
  fill: '#E3E8F2',
  text: '#0F172A',
  textSecondary: '#566174',
  primary: '#005AB4',
  primaryTint: '#E6F0FC',
  onPrimary: '#FFFFFF',
  success: '#047857',
  successTint: '#DFF7EC',
  warning: '#9A4A08',
  warningTint: '#FEF1D6',
  danger: '#B91C1C',
  dangerTint: '#FDE8E8',
  neutral: '#566174',
  neutralTint: '#E3E8F2',
  badge: '#DC2626',
  onBadge: '#FFFFFF',
  whatsApp: '#0B8043',
  onWhatsApp: '#FFFFFF',
  backdrop: '#0F172A',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  ...lightColors,
  background: '#0A1122',
  card: '#162036',
  border: '#27334D',
  fill: '#27334D',
  text: '#F1F5F9',
  textSecondary: '#9AA8BD',
  primary: '#7DB5FF',
  primaryTint: '#16305A',
  onPrimary: '#06162E',
  success: '#5EE0AE',
  successTint: '#10382F',
  warning: '#FBC55A',
  warningTint: '#3D2F12',
  danger: '#FF9B9B',
  dangerTint: '#421D26',
  neutral: '#9AA8BD',
  neutralTint: '#27334D',
  backdrop: '#000000',
};

/** The hero gradient is the same in both themes. */
export const heroColors = {
  gradient: ['#1E3063', '#004A9A', '#1E54B8'],
  text: '#FFFFFF',
  textSecondary: '#D3E2F8',
  progress: '#6EE7B7',
  track: 'rgba(255, 255, 255, 0.18)',
  chip: 'rgba(255, 255, 255, 0.12)',
  decoration: 'rgba(255, 255, 255, 0.06)',
} as const;

export const brandColors = { page: '#005AB4', binding: '#F59E0B', tick: '#FFFFFF' } as const;

export const shadows = {
  card: '0 1px 2px rgba(15, 23, 42, 0.06)',
  raised: '0 1px 3px rgba(15, 23, 42, 0.14)',
  floating: '0 8px 24px rgba(15, 23, 42, 0.24)',
} as const;

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';
export type ForegroundColor = ColorName | 'onHero' | 'onHeroSecondary';

export function getToneColors(colors: ThemeColors, tone: Tone) {
  return { foreground: colors[tone], background: colors[`${tone}Tint`] };
}

export function getForegroundColor(colors: ThemeColors, name: ForegroundColor): string {
  if (name === 'onHero') return heroColors.text;
  if (name === 'onHeroSecondary') return heroColors.textSecondary;
  return colors[name];
}
