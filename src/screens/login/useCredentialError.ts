import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/errors';
import { useErrorMessage } from '../../hooks/useErrorMessage';

interface CredentialError {
  /** `root` is the form as a whole. */
  field: 'phone' | 'code' | 'root';
  message: string;
}

/** Returns a function that assigns a failed sign-in or "Add child" to the field it concerns. */
export function useCredentialError(): (error: unknown) => CredentialError {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (error) => {
    if (hasErrorCode(error, 'validation_failed')) {
      return error.details.fields?.phone
        ? { field: 'phone', message: t('login.phoneInvalid') }
        : { field: 'code', message: t('login.codeInvalid') };
    }
    const field = hasErrorCode(error, 'not_recognised', 'inactive') ? 'code' : 'root';
    return { field, message: getErrorMessage(error) };
  };
}
