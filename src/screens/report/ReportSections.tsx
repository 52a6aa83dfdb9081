import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyRow } from '../../components/EmptyRow';
import { ListSection } from '../../components/ListSection';
import { SectionTitle } from '../../components/SectionTitle';
import type { MonthlyReport } from '../../hooks/useMonthlyReport';
import { AttendanceSummary } from '../attendance/AttendanceSummary';
import { PreviousBalance } from '../fees/PreviousBalance';
import { GradeRow } from '../grades/GradeRow';
import { FeesSummary } from './FeesSummary';

export function ReportSections({ report }: { report: MonthlyReport }) {
  const { t } = useTranslation();
  return (
    <>
      <View>
        <SectionTitle title={t('attendance.title')} />
        <Card>
          <AttendanceSummary attendance={report.attendance} />
        </Card>
      </View>
      <ListSection title={t('grades.title')}>
        {report.grades.length === 0 && <EmptyRow message={t('report.noGrades')} />}
        {report.grades.map((grade) => (
          <GradeRow key={grade.id} grade={grade} showsKind />
        ))}
      </ListSection>
      <ListSection title={t('fees.title')}>
        <FeesSummary fees={report.fees} />
      </ListSection>
      <PreviousBalance fees={report.fees} />
    </>
  );
}
