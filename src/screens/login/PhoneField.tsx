import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/TextField';
import { MAX_CREDENTIAL_LENGTH } from '../../hooks/useSignIn';

const DEFAULT_CALLING_CODE = '+20';
// Both patterns accept Arabic digits, and the direction marks that lead a pasted number.
const INTERNATIONAL_PREFIX = /\+|^[^0-9٠-٩]*[0٠]{2}/;
/** After its leading zero, an Egyptian mobile number starts with 1, or with 2 as in `20`. */
const FOREIGN_NATIONAL_PREFIX = /^[^1-9١-٩]*[3-9٣-٩]/;

type PhoneFieldProps = Omit<ComponentProps<typeof TextField>, 'label'> & { value: string };

export function PhoneField(fieldProps: PhoneFieldProps) {
  const { t } = useTranslation();
  const hasCallingCode = INTERNATIONAL_PREFIX.test(fieldProps.value);
  const needsCallingCode = !hasCallingCode && FOREIGN_NATIONAL_PREFIX.test(fieldProps.value);

  return (
    <TextField
      label={t('login.phone')}
      prefix={hasCallingCode ? undefined : DEFAULT_CALLING_CODE}
      hint={needsCallingCode ? t('login.callingCodeHint') : undefined}
      isLtr
      maxLength={MAX_CREDENTIAL_LENGTH}
      keyboardType="phone-pad"
      autoComplete="tel"
      returnKeyType="next"
      // The phone pad has no return key. React Native adds a button, in English by default.
      inputAccessoryViewButtonLabel={t('login.nextField')}
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}
