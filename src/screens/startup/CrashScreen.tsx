import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useHideSplashScreen } from '../../hooks/useHideSplashScreen';
import { clearStoredQueryCache } from '../../api/queryCache';

export function CrashScreen() {
  const { t } = useTranslation();
  const { locale, storage } = useServices();
  useHideSplashScreen();

  // A cached response that caused the error would cause it again after the restart.
  const restartApp = () => clearStoredQueryCache(storage).finally(() => locale.reloadApp());

  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
        action={{ label: t('errors.restart'), onPress: restartApp }}
      />
    </Screen>
  );
}
