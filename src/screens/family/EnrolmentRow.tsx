import { useTranslation } from 'react-i18next';

import type { FamilyOverview, LinkedStudent } from '../../api/types';
import { ListRow } from '../../components/ListRow';
import { ProgressRing } from '../../components/ProgressRing';
import { useSessionActions } from '../../context/SessionContext';
import { useFormat } from '../../hooks/useFormat';
import { useStudentLabels } from '../../hooks/useStudentLabels';
import { isPositiveAmount } from '../../utils/money';

interface EnrolmentRowProps {
  student: LinkedStudent;
  enrolment: FamilyOverview['enrolments'][number];
}

export function EnrolmentRow({ student, enrolment }: EnrolmentRowProps) {
  const { t } = useTranslation();
  const { selectStudent } = useSessionActions();
  const { getShortLabel } = useStudentLabels();
  const { formatMoney, formatPercentage, formatScore, joinDetails } = useFormat();
  const { attendancePercentage, latestGrade, balance } = enrolment;

  const getBalanceLabel = () => {
    const { currency } = student.teacher;
    if (isPositiveAmount(balance.remaining)) {
      return t('family.amountRemaining', { amount: formatMoney(balance.remaining, currency) });
    }
    if (isPositiveAmount(balance.credit)) {
      return t('family.amountCredit', { amount: formatMoney(balance.credit, currency) });
    }
    return t('home.nothingDue');
  };

  return (
    <ListRow
      title={getShortLabel(student)}
      subtitle={joinDetails([
        latestGrade && formatScore(latestGrade.score, latestGrade.maxScore),
        getBalanceLabel(),
      ])}
      leading={
        <ProgressRing
          percentage={attendancePercentage}
          size={48}
          accessibilityLabel={t('family.attendance', {
            percentage: formatPercentage(attendancePercentage),
          })}
        />
      }
      hasChevron
      onPress={() => selectStudent(student.id)}
      testID="family-enrolment"
    />
  );
}
