import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { QueryState } from '../../components/QueryState';
import { ListSkeleton, Skeleton } from '../../components/Skeleton';
import { radii } from '../../config/spacing';
import { useLinkedStudents } from '../../context/StudentsContext';
import { useFamilyOverview } from '../../hooks/useFamilyOverview';
import { EnrolmentRow } from './EnrolmentRow';
import { FamilyClassRow } from './FamilyClassRow';
import { FamilyTotals } from './FamilyTotals';

export function FamilyOverview() {
  const { t } = useTranslation();
  const query = useFamilyOverview();
  const students = useLinkedStudents();
  const studentsById = new Map(students.map((student) => [student.id, student]));

  return (
    <QueryState query={query} skeleton={<FamilySkeleton />}>
      {(overview) => (
        <>
          <FamilyTotals overview={overview} />
          <ListSection title={t('common.today')}>
            {overview.classes.length === 0 && (
              <ListRow
                title={t('family.noClassesToday')}
                leading={<IconTile icon="sunny" tone="warning" />}
              />
            )}
            {overview.classes.map((familyClass) => {
              const student = studentsById.get(familyClass.studentId);
              const key = `${student?.id}:${familyClass.slotId}:${familyClass.exceptionId}`;
              return (
                student && <FamilyClassRow key={key} student={student} familyClass={familyClass} />
              );
            })}
          </ListSection>
          <ListSection title={t('family.thisMonth')}>
            {students.map((student) => {
              const enrolment = overview.enrolments.find(
                ({ studentId }) => studentId === student.id,
              );
              return (
                enrolment && (
                  <EnrolmentRow key={student.id} student={student} enrolment={enrolment} />
                )
              );
            })}
          </ListSection>
        </>
      )}
    </QueryState>
  );
}

function FamilySkeleton() {
  return (
    <>
      <Skeleton height={84} radius={radii.hero} />
      <ListSkeleton rowCount={2} hasLeading />
      <ListSkeleton rowCount={3} hasLeading />
    </>
  );
}
