import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useAddChild } from '../../hooks/useAddChild';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormat } from '../../hooks/useFormat';
import { CodeField } from '../login/CodeField';

export function AddChildForm({ onAdded }: { onAdded: () => void }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { phone } = useSession();
  const { formatPhone } = useFormat();
  const addChild = useAddChild();
  const getErrorMessage = useErrorMessage();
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
      form.setError('code', { message: getErrorMessage(error) });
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
