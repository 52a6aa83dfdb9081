import type { Services } from '../services/types';
import { createStoredValue } from '../utils/storedValue';
import { i18n, type Language } from './index';

type LanguageServices = Pick<Services, 'locale' | 'storage'>;

const FORMAT_VERSION = 1;

function getStoredLanguage({ storage }: LanguageServices) {
  return createStoredValue<Language>(storage, 'hessa.language', FORMAT_VERSION);
}

/** Applies the stored language. The first launch takes the device's language and stores it. */
export async function restoreLanguage(services: LanguageServices): Promise<void> {
  const language = await getStoredLanguage(services).read();
  if (language === null) {
    await changeLanguage(services, services.locale.getDeviceLanguage() === 'ar' ? 'ar' : 'en');
    return;
  }
  // A launch with a stored language never reloads, so a direction that fails to apply cannot loop.
  services.locale.setLayoutDirection(i18n.dir(language));
  await i18n.changeLanguage(language);
}

/** Stores and applies `language`. iOS changes the layout direction only at a reload. */
export async function changeLanguage(services: LanguageServices, language: Language) {
  const { locale } = services;
  const direction = i18n.dir(language);
  const isReloadNeeded = locale.getLayoutDirection() !== direction;

  await getStoredLanguage(services).write(language);
  locale.setLayoutDirection(direction);
  await i18n.changeLanguage(language);
  if (isReloadNeeded) await locale.reloadApp();
}
