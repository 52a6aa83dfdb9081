import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useInbox } from '../../hooks/useInbox';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useInbox().data?.unreadCount ?? 0;

  return (
    <IconButton
      icon="notifications-outline"
      badgeCount={count}
      accessibilityLabel={count > 0 ? t('notifications.bell', { count }) : t('notifications.title')}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
