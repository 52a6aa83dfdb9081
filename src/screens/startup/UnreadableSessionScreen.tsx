import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useSessionActions } from '../../context/SessionContext';
import { useSyncTrigger } from '../../hooks/useSyncTrigger';

/** The keychain refuses reads while the phone is locked, and iOS can launch the app then. */
export function UnreadableSessionScreen() {
  const { t } = useTranslation();
  const { restoreSession } = useSessionActions();
  useSyncTrigger(restoreSession);

  return (
    <Screen>
      <EmptyState
        icon="lock-closed-outline"
        tone="warning"
        title={t('errors.unreadableSessionTitle')}
        message={t('errors.unreadableSessionMessage')}
        action={{ label: t('common.tryAgain'), onPress: restoreSession }}
      />
    </Screen>
  );
}
