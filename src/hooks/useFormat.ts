import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateFormatters } from '../utils/createDateFormatters';
import { createValueFormatters } from '../utils/createValueFormatters';
import { useLocale } from './useLocale';

export function useFormat() {
  const { t } = useTranslation();
  const { language, direction } = useLocale();
  return useMemo(
    () => ({ ...createDateFormatters(language, t), ...createValueFormatters(direction, t) }),
    [language, direction, t],
  );
}
