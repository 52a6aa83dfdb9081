import { useQuery } from '@tanstack/react-query';

import { getPushPermissionQuery } from '../api/notifications/pushSettings';
import { useServices } from '../context/ServicesContext';

export function usePushPermission() {
  const { push } = useServices();
  const { data: status, refetch } = useQuery(getPushPermissionQuery(push));

  /** Shows the system prompt. `useDeviceRegistration` sends the token, and retries a failure. */
  async function requestPermission(): Promise<void> {
    await push.register().catch(console.warn);
    await refetch();
  }

  return { status, requestPermission };
}
