import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useFormat } from '../../hooks/useFormat';
import { AbsenceAction } from './AbsenceAction';
import { classAppearance, isUpcomingClass } from './classes';
import type { ScheduledClass } from './types';

interface ClassSheetProps {
  scheduledClass: ScheduledClass;
  isOpen: boolean;
  onClose: () => void;
}

export function ClassSheet({ scheduledClass, isOpen, onClose }: ClassSheetProps) {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange, joinDetails } = useFormat();
  const { clock } = useServices();
  const { role } = useSession();
  const { teacher, groupName } = useSelectedStudent();
  const { date, startTime, endTime, status, reason } = scheduledClass;
  const { tone, icon } = classAppearance[status];

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={formatDate(date, 'full')}>
      <ListSection>
        <ListRow
          leading={<IconTile icon={icon} tone={tone} />}
          title={formatTimeRange(startTime, endTime)}
          subtitle={reason}
          isStruckThrough={status === 'cancelled'}
          trailing={
            status !== 'scheduled' && <Chip label={t(`schedule.status.${status}`)} tone={tone} />
          }
        />
        <ListRow
          leading={<IconTile icon="person" />}
          title={teacher.name}
          subtitle={joinDetails([teacher.subject, groupName])}
        />
      </ListSection>
      {role === 'parent' && isUpcomingClass(scheduledClass, clock.getWallTime()) && (
        <AbsenceAction scheduledClass={scheduledClass} />
      )}
      <Button label={t('common.done')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
