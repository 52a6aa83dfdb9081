import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/Toast';
import { useServices } from '../context/ServicesContext';

/** Adds the image from `captureImage` to the photo library, or offers Settings when denied. */
export function useSaveReceipt(captureImage: () => Promise<string>) {
  const { t } = useTranslation();
  const { dialogs, links, photoLibrary } = useServices();
  const showToast = useToast();

  async function offerSettings(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('fees.receipt.permissionDenied'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) await links.openSettings();
  }

  const saving = useMutation({
    mutationFn: async () => photoLibrary.saveImage(await captureImage()),
    onSuccess: (result) =>
      result === 'saved' ? showToast(t('fees.receipt.saved')) : offerSettings(),
    onError: () => showToast(t('fees.receipt.saveFailed'), 'danger'),
  });

  return { saveReceipt: saving.mutate, isSaving: saving.isPending };
}
