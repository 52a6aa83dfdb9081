import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextField } from '../../components/TextField';
import { MAX_CREDENTIAL_LENGTH } from '../../hooks/useSignIn';

type CodeFieldProps = Omit<ComponentProps<typeof TextField>, 'label'>;

export function CodeField(fieldProps: CodeFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('login.code')}
      isLtr
      maxLength={MAX_CREDENTIAL_LENGTH}
      keyboardType="ascii-capable"
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      spellCheck={false}
      returnKeyType="go"
      inputStyle={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { letterSpacing: 2 },
});
