import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getSummaryQuery } from '../../api/studentQueries';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { QueryState } from '../../components/QueryState';
import { useSession } from '../../context/SessionContext';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useStudentQuery } from '../../hooks/useStudentQuery';
import { AvailableExamsCard } from '../exams/AvailableExamsCard';
import { RecentNotifications } from '../notifications/RecentNotifications';
import { SummaryCards } from './SummaryCards';
import { SummarySkeleton } from './SummarySkeleton';

export function StudentOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isParent = useSession().role === 'parent';
  const student = useSelectedStudent();
  const query = useStudentQuery(getSummaryQuery);

  return (
    <>
      <QueryState query={query} skeleton={<SummarySkeleton />}>
        {(summary) => (
          <>
            {!isParent && <AvailableExamsCard summary={summary} />}
            <SummaryCards summary={summary} fetchedAt={query.dataUpdatedAt} />
          </>
        )}
      </QueryState>
      {isParent && (
        <Button
          variant="secondary"
          icon="chatbubble-ellipses"
          label={t('home.contactTeacher')}
          onPress={() => navigation.navigate('Contact')}
        />
      )}
      {query.data && <RecentNotifications studentId={student.id} />}
      {query.data && isParent && (
        <ListSection>
          <ListRow
            title={t('home.monthlyReport')}
            subtitle={t('home.monthlyReportSubtitle')}
            leading={<IconTile icon="stats-chart" />}
            hasChevron
            onPress={() => navigation.navigate('MonthlyReport')}
          />
        </ListSection>
      )}
    </>
  );
}
