import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MonthlyAttendance } from '../../api/recordTypes';
import { getAttendanceQuery } from '../../api/studentQueries';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListSection } from '../../components/ListSection';
import { MonthPicker } from '../../components/MonthPicker';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ListSkeleton, Skeleton } from '../../components/Skeleton';
import { spacing } from '../../config/spacing';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useMonthParam } from '../../hooks/useMonthParam';
import { useStudentQuery } from '../../hooks/useStudentQuery';
import { StudentTabHeader } from '../children/StudentTabHeader';
import { AttendanceCalendar } from './AttendanceCalendar';
import { AttendanceRow } from './AttendanceRow';
import { AttendanceSummary, AttendanceSummarySkeleton } from './AttendanceSummary';

export function AttendanceScreen() {
  const { t } = useTranslation();
  const { month, currentMonth, setMonth } = useMonthParam();
  const query = useStudentQuery(getAttendanceQuery, { month });

  return (
    <Screen header={<StudentTabHeader title={t('attendance.title')} />} onRefresh={query.refetch}>
      <MonthPicker month={month} maxMonth={currentMonth} onChange={setMonth} />
      <QueryState
        query={query}
        skeleton={<AttendanceSkeleton />}
        offlineMessage={t('common.monthNotCached')}
      >
        {(attendance) => <AttendanceContent attendance={attendance} />}
      </QueryState>
    </Screen>
  );
}

function AttendanceContent({ attendance }: { attendance: MonthlyAttendance }) {
  const { t } = useTranslation();
  const { today, teacher } = useSelectedStudent();
  const hasRecords = attendance.records.length > 0;

  return (
    <>
      <Card style={styles.summary}>
        <AttendanceSummary attendance={attendance} />
        {hasRecords && <AttendanceCalendar attendance={attendance} today={today} />}
      </Card>
      {hasRecords ? (
        <ListSection>
          {attendance.records.map((record) => (
            <AttendanceRow key={record.id} record={record} timeZone={teacher.timeZone} />
          ))}
        </ListSection>
      ) : (
        <EmptyState
          icon="calendar-outline"
          title={t('attendance.emptyTitle')}
          message={t('attendance.emptyMessage')}
        />
      )}
    </>
  );
}

function AttendanceSkeleton() {
  return (
    <>
      <Card style={styles.summary}>
        <AttendanceSummarySkeleton />
        <Skeleton height={216} />
      </Card>
      <ListSkeleton hasLeading />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg },
});
