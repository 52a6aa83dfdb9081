import { isSameDay } from 'date-fns/isSameDay';
import { lightFormat } from 'date-fns/lightFormat';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { useFormat } from '../hooks/useFormat';
import { toIsoDate } from '../utils/dates';
import { Banner } from './Banner';

const icons = {
  noConnection: 'cloud-offline',
  refreshFailed: 'alert-circle',
  slowConnection: 'time',
} as const;

export type StaleReason = keyof typeof icons;

interface LastUpdatedBannerProps {
  reason: StaleReason;
  updatedAt: number;
  onRetry: () => void;
}

/** The time is in the device's zone, because it describes the phone's copy and not a record. */
export function LastUpdatedBanner({ reason, updatedAt, onRetry }: LastUpdatedBannerProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate, formatTime, joinDetails } = useFormat();
  const timeOfDay = formatTime(lightFormat(updatedAt, 'HH:mm'));
  const time = isSameDay(updatedAt, clock.getWallTime())
    ? timeOfDay
    : t('common.dateTime', { date: formatDate(toIsoDate(new Date(updatedAt))), time: timeOfDay });

  return (
    <Banner
      icon={icons[reason]}
      message={joinDetails([t(`common.${reason}`), t('common.lastUpdated', { time })])}
      action={
        reason === 'refreshFailed' ? { label: t('common.tryAgain'), onPress: onRetry } : undefined
      }
    />
  );
}
