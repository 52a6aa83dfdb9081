import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import type { Language } from '../i18n';
import { changeLanguage } from '../i18n/languagePreference';

export function useChangeLanguage(): (language: Language) => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();

  return (language) =>
    changeLanguage(services, language).catch(() =>
      services.dialogs.alert({ title: t('errors.unexpected'), dismissLabel: t('common.close') }),
    );
}
