import { useTranslation } from 'react-i18next';

const locales = {
  en: { language: 'en', direction: 'ltr', script: 'latin', isRtl: false },
  ar: { language: 'ar', direction: 'rtl', script: 'arabic', isRtl: true },
} as const;

export function useLocale() {
  const { i18n } = useTranslation();
  return i18n.language === 'ar' ? locales.ar : locales.en;
}
