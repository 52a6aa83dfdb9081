import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useServices } from '../context/ServicesContext';

/** Renders the view that holds `viewRef` to an image file named `fileName`, and shares it. */
export function useViewImage(fileName: string) {
  const { t } = useTranslation();
  const { dialogs, shareSheet, viewCapture } = useServices();
  const viewRef = useRef<View>(null);

  async function captureImage(): Promise<string> {
    if (!viewRef.current) throw new Error(`The view for image "${fileName}" is not mounted.`);
    return viewCapture.captureImage(viewRef.current, fileName);
  }

  const sharing = useMutation({
    mutationFn: async () => shareSheet.shareImage(await captureImage()),
    onError: () =>
      dialogs.alert({ title: t('common.imageFailed'), dismissLabel: t('common.close') }),
  });

  return { viewRef, captureImage, shareImage: sharing.mutate, isSharing: sharing.isPending };
}
