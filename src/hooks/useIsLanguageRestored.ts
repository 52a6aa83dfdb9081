import { useEffect, useState } from 'react';

import { restoreLanguage } from '../i18n/languagePreference';
import type { Services } from '../services/types';

export function useIsLanguageRestored(services: Services): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreLanguage(services).then(() => setIsRestored(true));
  }, [services]);

  return isRestored;
}
