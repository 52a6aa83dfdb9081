import type { LayoutDirection, Locale } from '../../src/services/types';

const DIRECTION_KEY = 'dev.layoutDirection';

/** Like iOS, follows the device's language until the app stores a direction. */
export function createBrowserLocale(): Locale {
  const { language } = new Intl.Locale(navigator.language);
  const storedDirection = localStorage.getItem(DIRECTION_KEY);
  const isRightToLeft = storedDirection ? storedDirection === 'rtl' : language === 'ar';
  const direction: LayoutDirection = isRightToLeft ? 'rtl' : 'ltr';
  document.documentElement.dir = direction;

  return {
    getDeviceLanguage: () => language,
    getLayoutDirection: () => direction,
    setLayoutDirection: (newDirection) => localStorage.setItem(DIRECTION_KEY, newDirection),
    reloadApp: async () => location.reload(),
  };
}
