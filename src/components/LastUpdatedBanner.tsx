import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { useFormat } from '../hooks/useFormat';
import { getZonedDateTime } from '../utils/dates';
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
  const updated = getZonedDateTime(updatedAt);
  const isUpdatedToday = updated.date === getZonedDateTime(clock.getWallTime()).date;
  const time = isUpdatedToday
    ? formatTime(updated.time)
    : t('common.dateTime', { date: formatDate(updated.date), time: formatTime(updated.time) });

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
