import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../../api/errors';
import type { Role } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../config/spacing';
import { useServices } from '../../context/ServicesContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { type Credentials, useSignIn } from '../../hooks/useSignIn';
import { CodeField } from './CodeField';
import { PhoneField } from './PhoneField';

const ROLES: Role[] = ['parent', 'student'];

export function LoginForm({ form }: { form: UseFormReturn<Credentials> }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const signIn = useSignIn();
  const getErrorMessage = useErrorMessage();
  const { control, formState } = form;
  const role = useWatch({ control, name: 'role' });

  const submitForm = form.handleSubmit(async (credentials) => {
    try {
      await signIn(credentials);
      haptics.playSuccess();
    } catch (error) {
      const fieldName = hasErrorCode(error, 'not_recognised') ? 'code' : 'root';
      form.setError(fieldName, { message: getErrorMessage(error) });
      haptics.playError();
    }
  });

  const changeRole = (nextRole: Role) => {
    form.setValue('role', nextRole);
    form.clearErrors();
  };

  return (
    <View style={styles.form}>
      <SegmentedControl
        options={ROLES.map((value) => ({ value, label: t(`login.roles.${value}`) }))}
        value={role}
        onChange={changeRole}
      />
      {role === 'parent' && (
        <Controller
          control={control}
          name="phone"
          rules={{ required: t('login.phoneRequired') }}
          render={({ field, fieldState }) => (
            <PhoneField
              ref={field.ref}
              value={field.value}
              onChangeText={field.onChange}
              onSubmitEditing={() => form.setFocus('code')}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="code"
        rules={{ required: t('login.codeRequired') }}
        render={({ field, fieldState }) => (
          <CodeField
            ref={field.ref}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => submitForm()}
            error={fieldState.error?.message}
          />
        )}
      />
      {formState.errors.root?.message && (
        <Banner tone="danger" message={formState.errors.root.message} />
      )}
      <Button label={t('login.signIn')} onPress={submitForm} isLoading={formState.isSubmitting} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});
