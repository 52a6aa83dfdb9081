import { useTranslation } from 'react-i18next';

import { hasErrorCode, isConnectionError } from '../api/errors';

/** Returns a function that turns any error into text for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (isConnectionError(error)) return t('common.noConnection');
    if (hasErrorCode(error, 'not_recognised')) return t('errors.notRecognised');
    if (hasErrorCode(error, 'locked_out')) return t('errors.lockedOut');
    if (hasErrorCode(error, 'inactive')) return t('errors.inactive');
    if (hasErrorCode(error, 'session_expired')) return t('errors.sessionExpired');
    if (hasErrorCode(error, 'unavailable')) return t('errors.unavailable');
    return t('errors.unexpected');
  };
}
