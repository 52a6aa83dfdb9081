import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  getPushPreferencesQuery,
  getStoredPushPreferences,
  type PushPreferences,
} from '../api/notifications/pushSettings';
import { useToast } from '../components/Toast';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';

export function usePushPreferences() {
  const { t } = useTranslation();
  const showToast = useToast();
  const queryClient = useQueryClient();
  const { storage } = useServices();
  const query = getPushPreferencesQuery(storage, useSession().id);
  const { data: preferences, refetch } = useQuery(query);

  function updatePreferences(changes: Partial<PushPreferences>): void {
    const updated = queryClient.setQueryData(
      query.queryKey,
      (current) => current && { ...current, ...changes },
    );
    if (!updated) return;
    getStoredPushPreferences(storage)
      .write(updated)
      .catch(() => showToast(t('errors.unexpected'), 'danger'))
      // This restarts a read that began before the write, and reverts the change after a failure.
      .finally(refetch);
  }

  return { preferences, updatePreferences };
}
