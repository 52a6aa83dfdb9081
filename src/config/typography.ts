// Each weight is imported by subpath, because the package roots bundle every weight.
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';

export type Script = 'latin' | 'arabic';
export type FontWeight = 'regular' | 'medium' | 'semibold';

export const fontAssets = {
  Lexend_400Regular,
  Lexend_500Medium,
  Lexend_600SemiBold,
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_500Medium,
  IBMPlexSansArabic_600SemiBold,
};

const fontFamilies: Record<Script, Record<FontWeight, keyof typeof fontAssets>> = {
  latin: {
    regular: 'Lexend_400Regular',
    medium: 'Lexend_500Medium',
    semibold: 'Lexend_600SemiBold',
  },
  arabic: {
    regular: 'IBMPlexSansArabic_400Regular',
    medium: 'IBMPlexSansArabic_500Medium',
    semibold: 'IBMPlexSansArabic_600SemiBold',
  },
};

export const lineHeightRatios: Record<Script, number> = { latin: 1.4, arabic: 1.5 };

/** As in Dynamic Type, text that is already large grows less than body text. */
export const textVariants = {
  display: { fontSize: 36, weight: 'semibold', maxScale: 1.3 },
  title: { fontSize: 24, weight: 'semibold', maxScale: 1.6 },
  heading: { fontSize: 18, weight: 'semibold', maxScale: 2 },
  body: { fontSize: 16, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 14, weight: 'regular', maxScale: 2 },
  label: { fontSize: 12, weight: 'medium', maxScale: 2 },
} as const;

export type TextVariant = keyof typeof textVariants;

export function getFontFamily(script: Script, weight: FontWeight): string {
  return fontFamilies[script][weight];
}
