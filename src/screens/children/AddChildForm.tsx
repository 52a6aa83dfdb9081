import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useAddChild } from '../../hooks/useAddChild';
import { useFormat } from '../../hooks/useFormat';
import { CodeField } from '../login/CodeField';
import { useCredentialError } from '../login/useCredentialError';

export function AddChildForm({ onAdded }: { onAdded: () => void }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { phone } = useSession();
  const { formatPhone } = useFormat();
  const addChild = useAddChild();
  const getCredentialError = useCredentialError();
  const form = useForm({ defaultValues: { code: '' } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'code',
    rules: { required: t('login.codeRequired') },
  });

  const submitForm = form.handleSubmit(async ({ code }) => {
    try {
      await addChild(code);
      haptics.playSuccess();
      onAdded();
    } catch (error) {
      form.setError('code', { message: getCredentialError(error).message });
      haptics.playError();
    }
  });

  return (
    <>
      <CodeField
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitForm()}
        error={fieldState.error?.message}
        hint={t('children.addHint', { phone: formatPhone(phone ?? '') })}
        isInSheet
        autoFocus
      />
      <Button
        label={t('children.add')}
        onPress={submitForm}
        isLoading={form.formState.isSubmitting}
      />
    </>
  );
}
