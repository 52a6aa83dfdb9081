import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getResponseData } from '../api/client';
import { ApiError } from '../api/errors';
import { useToast } from '../components/Toast';
import { useApiUrl, useServices } from '../context/ServicesContext';
import { useApi } from '../context/SessionContext';
import { useErrorMessage } from './useErrorMessage';

/** The mutation takes a student id, and opens that student's feed in the Calendar app. */
export function useCalendarSubscription() {
  const { t } = useTranslation();
  const { links } = useServices();
  const api = useApi();
  const apiUrl = useApiUrl();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();

  return useMutation({
    async mutationFn(studentId: string) {
      const { path } = await getResponseData(
        api.POST('/students/{studentId}/calendar-subscription', {
          params: { path: { studentId } },
        }),
      );
      // The webcal scheme subscribes to the feed; an https link would import it only once.
      await links.openUrl(apiUrl.replace(/^https?:/, 'webcal:') + path);
    },
    onError(error) {
      const isApiError = error instanceof ApiError;
      showToast(isApiError ? getErrorMessage(error) : t('schedule.calendarFailed'), 'danger');
    },
  });
}
