import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { DateLabel } from '../../components/DateLabel';
import { ListRow } from '../../components/ListRow';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useFormat } from '../../hooks/useFormat';
import { classAppearance } from './classes';
import type { ScheduledClass } from './types';

interface ClassRowProps {
  scheduledClass: ScheduledClass;
  onPress: () => void;
}

export function ClassRow({ scheduledClass, onPress }: ClassRowProps) {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormat();
  const { today } = useSelectedStudent();
  const { date, startTime, endTime, startsAt, endsAt, status, reason } = scheduledClass;
  const duration = t('common.minutes', { count: differenceInMinutes(endsAt, startsAt) });
  const isChanged = status !== 'scheduled';
  const chipLabel = isChanged ? t(`schedule.status.${status}`) : t('common.today');

  return (
    <ListRow
      leading={<DateLabel date={date} />}
      title={formatTimeRange(startTime, endTime)}
      subtitle={isChanged ? reason : duration}
      isStruckThrough={status === 'cancelled'}
      trailing={
        (isChanged || date === today) && (
          <Chip label={chipLabel} tone={classAppearance[status].tone} />
        )
      }
      hasChevron={!isChanged}
      onPress={onPress}
    />
  );
}
