import { useTranslation } from 'react-i18next';

import type { FamilyOverview } from '../../api/types';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useLinkedStudents } from '../../context/StudentsContext';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../home/useToday';
import { FamilyClassRow } from './FamilyClassRow';

interface FamilyClassListProps {
  overview: FamilyOverview;
  fetchedAt: number;
}

export function FamilyClassList({ overview, fetchedAt }: FamilyClassListProps) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const students = useLinkedStudents();
  const today = useToday(overview.today, fetchedAt);

  return (
    <ListSection title={formatRelativeDay(overview.today, today)}>
      {overview.classes.length === 0 && (
        <ListRow
          title={t('family.noClassesToday')}
          leading={<IconTile icon="sunny" tone="warning" />}
        />
      )}
      {overview.classes.map((familyClass) => {
        const { studentId, slotId, exceptionId } = familyClass;
        const student = students.find(({ id }) => id === studentId);
        const key = `${studentId}:${slotId}:${exceptionId}`;
        return student && <FamilyClassRow key={key} student={student} familyClass={familyClass} />;
      })}
    </ListSection>
  );
}
