import { queryOptions } from '@tanstack/react-query';

import { createStoredValue, type StoredValue } from '../../services/storedValue';
import type { KeyValueStorage, PushService } from '../../services/types';
import { NOTIFICATION_TYPES, type NotificationType } from './types';

export interface PushPreferences {
  /** Preferences end with their session, so that the next user of the device misses no push. */
  sessionId: string;
  enabledTypes: NotificationType[];
  isPromptDismissed: boolean;
}

export function getStoredPushPreferences(storage: KeyValueStorage): StoredValue<PushPreferences> {
  return createStoredValue(storage, 'hessa.pushPreferences');
}

export function getPushPreferencesQuery(storage: KeyValueStorage, sessionId: string) {
  return queryOptions({
    queryKey: ['pushPreferences'],
    queryFn: async (): Promise<PushPreferences> => {
      const stored = await getStoredPushPreferences(storage).read();
      return stored?.sessionId === sessionId
        ? stored
        : { sessionId, enabledTypes: NOTIFICATION_TYPES, isPromptDismissed: false };
    },
  });
}

/** Like every query, it refetches in the foreground, which picks up a change in iOS Settings. */
export function getPushPermissionQuery(push: PushService) {
  return queryOptions({ queryKey: ['pushPermission'], queryFn: () => push.getPermissionStatus() });
}
