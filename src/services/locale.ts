import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import type { Locale } from './types';

export const locale: Locale = {
  getDeviceLanguage: () => getLocales()[0].languageCode ?? 'en',
  getLayoutDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),
  setLayoutDirection(direction) {
    // Without allowRTL(false), a device set to Arabic stays right to left in English.
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
  reloadApp: () => reloadAppAsync(),
};
