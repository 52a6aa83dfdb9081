import { useTranslation } from 'react-i18next';

import { clearStoredQueryCache } from '../../api/queryCache';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useHideSplashScreen } from '../../hooks/useHideSplashScreen';

export function CrashScreen() {
  const { t } = useTranslation();
  const { locale, network, storage } = useServices();
  useHideSplashScreen();

  const restartApp = async () => {
    // A cached response that caused the error would cause it again. Offline, the cache is all
    // that the user has, so it stays.
    if (network.isOnline()) await clearStoredQueryCache(storage).catch(console.warn);
    await locale.reloadApp();
  };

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
