import { useTranslation } from 'react-i18next';

import { ListSection } from '../../components/ListSection';
import { QueryState } from '../../components/QueryState';
import { ListSkeleton, Skeleton } from '../../components/Skeleton';
import { radii } from '../../config/spacing';
import { useLinkedStudents } from '../../context/StudentsContext';
import { useFamilyOverview } from '../../hooks/useFamilyOverview';
import { EnrolmentRow } from './EnrolmentRow';
import { FamilyClassList } from './FamilyClassList';
import { FamilyTotals } from './FamilyTotals';

export function FamilyOverview() {
  const { t } = useTranslation();
  const query = useFamilyOverview();
  const students = useLinkedStudents();

  return (
    <QueryState query={query} skeleton={<FamilySkeleton />}>
      {(overview) => (
        <>
          <FamilyTotals overview={overview} />
          <FamilyClassList overview={overview} fetchedAt={query.dataUpdatedAt} />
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
