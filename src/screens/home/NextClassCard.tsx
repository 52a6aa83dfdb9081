import { useTranslation } from 'react-i18next';

import type { StudentSummary } from '../../api/types';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useFormat } from '../../hooks/useFormat';

interface NextClassCardProps {
  nextClass: StudentSummary['nextClass'];
  today: string;
  onPress: () => void;
}

export function NextClassCard({ nextClass, today, onPress }: NextClassCardProps) {
  const { t } = useTranslation();
  const { groupName } = useSelectedStudent();
  const { formatRelativeDay, formatTimeRange, joinDetails } = useFormat();
  const isMakeup = nextClass?.status === 'makeup';

  const title = nextClass
    ? t('common.dateTime', {
        date: formatRelativeDay(nextClass.date, today),
        time: formatTimeRange(nextClass.startTime, nextClass.endTime),
      })
    : t('home.noUpcomingClass');
  const kindLabel = nextClass && t(isMakeup ? 'home.nextMakeupClass' : 'home.nextClass');

  return (
    <ListSection>
      <ListRow
        title={title}
        subtitle={joinDetails([kindLabel, groupName])}
        leading={<IconTile icon="time" tone={isMakeup ? 'success' : 'primary'} />}
        hasChevron
        onPress={onPress}
      />
    </ListSection>
  );
}
