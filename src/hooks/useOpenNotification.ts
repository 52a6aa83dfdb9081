import type { NotificationTarget } from '../api/notifications/types';
import { useSession, useSessionActions } from '../context/SessionContext';
import { getNotificationTab } from '../navigation/getNotificationTab';
import { navigationRef } from '../navigation/navigationRef';
import { useReadReceipts } from './useReadReceipts';

/** Returns a function that marks a notification read, selects its student and opens its record. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const { role } = useSession();
  const { selectStudent } = useSessionActions();
  const { markRead } = useReadReceipts();

  return (target) => {
    markRead({ notificationId: target.id, through: target.createdAt });
    selectStudent(target.studentId);
    navigationRef.navigate('Tabs', getNotificationTab(target, role), { pop: true });
  };
}
