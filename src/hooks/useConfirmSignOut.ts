import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { useSessionActions } from '../context/SessionContext';
import { useHasUnsentExam } from './useHasUnsentExam';

/** Returns a function that asks for confirmation and then signs out. */
export function useConfirmSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { signOut } = useSessionActions();
  const hasUnsentExam = useHasUnsentExam();

  return async () => {
    const isConfirmed = await dialogs.confirm({
      title: t('settings.signOutTitle'),
      message: t(hasUnsentExam ? 'settings.unsentExamMessage' : 'settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) signOut();
  };
}
