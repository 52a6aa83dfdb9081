import { createStoredValue } from '../services/storedValue';
import type { Services } from '../services/types';
import { i18n, type Language } from './index';

type LanguageServices = Pick<Services, 'locale' | 'storage'>;

function getStoredLanguage({ storage }: LanguageServices) {
  return createStoredValue<Language>(storage, 'hessa.language');
}

/** Applies the stored language. Never rejects. */
export async function restoreLanguage(services: LanguageServices): Promise<void> {
  try {
    await applyStoredLanguage(services);
  } catch {
    // iOS keeps the layout direction that the last launch set, and each language has its own.
    await i18n.changeLanguage(services.locale.getLayoutDirection() === 'rtl' ? 'ar' : 'en');
  }
}

/** The first launch takes the device's language and stores it. */
async function applyStoredLanguage(services: LanguageServices): Promise<void> {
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
