import { useTranslation } from 'react-i18next';

import { ListSection } from '../../components/ListSection';
import { useRecentNotifications } from '../../hooks/useRecentNotifications';
import { NotificationRow } from './NotificationRow';
import { useNotificationTimes } from './useNotificationTimes';

/** Lists the newest notifications of `studentId`. Renders nothing if there are none. */
export function RecentNotifications({ studentId }: { studentId: string }) {
  const { t } = useTranslation();
  const { formatAge } = useNotificationTimes();
  const items = useRecentNotifications(studentId);

  return (
    <ListSection title={t('notifications.recent')}>
      {items.map((item) => (
        <NotificationRow key={item.id} item={item} timeLabel={formatAge(item)} />
      ))}
    </ListSection>
  );
}
