import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { MonthPicker } from '../../components/MonthPicker';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { TabHeader } from '../../components/TabHeader';
import { useSession } from '../../context/SessionContext';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useMonthlyReport } from '../../hooks/useMonthlyReport';
import { useMonthParam } from '../../hooks/useMonthParam';
import { useStudentLabels } from '../../hooks/useStudentLabels';
import { AttendanceSummarySkeleton } from '../attendance/AttendanceSummary';
import { StudentAvatar } from '../children/StudentAvatar';
import { ReportSections } from './ReportSections';
import { ShareReportSheet } from './ShareReportSheet';

/** A tab for a student, and a pushed screen for a parent. */
export function MonthlyReportScreen() {
  const { t } = useTranslation();
  const isParent = useSession().role === 'parent';
  const { month, currentMonth, setMonth } = useMonthParam();
  const query = useMonthlyReport(month);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const Header = isParent ? StackHeader : TabHeader;

  const shareButton = (
    <IconButton
      icon="share-outline"
      color="primary"
      accessibilityLabel={t('report.share')}
      isDisabled={!query.data}
      onPress={() => setIsPreviewOpen(true)}
    />
  );

  return (
    <Screen
      header={<Header title={t('report.title')} trailing={shareButton} />}
      onRefresh={query.refetch}
    >
      {isParent && <ReportStudent />}
      <MonthPicker month={month} maxMonth={currentMonth} onChange={setMonth} />
      <QueryState
        query={query}
        skeleton={<ReportSkeleton />}
        offlineMessage={t('common.monthNotCached')}
      >
        {(report) => (
          <>
            <ReportSections report={report} />
            <ShareReportSheet
              report={report}
              isOpen={isPreviewOpen}
              onClose={() => setIsPreviewOpen(false)}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function ReportStudent() {
  const student = useSelectedStudent();
  const { getTeacherLabel } = useStudentLabels();
  return (
    <ListSection>
      <ListRow
        leading={<StudentAvatar student={student} />}
        title={student.fullName}
        subtitle={getTeacherLabel(student)}
      />
    </ListSection>
  );
}

function ReportSkeleton() {
  return (
    <>
      <Card>
        <AttendanceSummarySkeleton />
      </Card>
      <ListSkeleton />
      <ListSkeleton rowCount={1} />
    </>
  );
}
