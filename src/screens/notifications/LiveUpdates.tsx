import { useAppBadge } from '../../hooks/useAppBadge';
import { useDeviceRegistration } from '../../hooks/useDeviceRegistration';
import { useLiveConnection } from '../../hooks/useLiveConnection';
import { usePeriodicSync } from '../../hooks/usePeriodicSync';
import { usePushListeners } from '../../hooks/usePushListeners';
import { useReadReceipts } from '../../hooks/useReadReceipts';
import { PushPermissionSheet } from './PushPermissionSheet';

/** Runs the socket, push and read state of a signed-in session. Mount it once. */
export function LiveUpdates() {
  useLiveConnection();
  useDeviceRegistration();
  usePushListeners();
  useAppBadge();
  usePeriodicSync(useReadReceipts().sendPending);

  return <PushPermissionSheet />;
}
