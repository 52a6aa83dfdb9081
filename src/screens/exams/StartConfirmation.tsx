import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/errors';
import type { Exam } from '../../api/exams/types';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StatRow } from '../../components/StatRow';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useExamTimeParts } from '../../hooks/useExamTimeParts';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerTime } from '../../hooks/useServerTime';
import { useStartExam } from '../../hooks/useStartExam';
import { getAvailableMinutes } from '../../utils/examTime';

export function StartConfirmation({ exam, onClose }: { exam: Exam; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const closingTime = useExamTimeParts(exam.closesAt);
  const minuteCount = useServerTime((time) => getAvailableMinutes(exam, time));
  const { mutate: startExam, isPending, error } = useStartExam();
  const { questionCount, maxScore } = exam;
  const isShortened = minuteCount > 0 && minuteCount < exam.durationMin;

  function getProblem(): string | null {
    if (!isOnline) return t('exams.start.offline');
    if (minuteCount === 0 || hasErrorCode(error, 'exam_closed', 'exam_not_open', 'not_found')) {
      return t('exams.start.closed');
    }
    return error && getErrorMessage(error);
  }
  const problem = getProblem();

  return (
    <>
      <Card>
        <StatRow
          stats={[
            {
              label: t('exams.start.minutes', { count: minuteCount }),
              value: minuteCount,
              color: isShortened ? 'warning' : 'text',
            },
            { label: t('exams.start.questions', { count: questionCount }), value: questionCount },
            { label: t('exams.start.marks', { count: maxScore }), value: formatNumber(maxScore) },
          ]}
        />
      </Card>
      {isShortened && !problem && (
        <Banner icon="time" message={t('exams.start.shortened', closingTime)} />
      )}
      {problem && <Banner tone={isOnline ? 'danger' : 'warning'} message={problem} />}
      <AppText variant="caption" color="textSecondary" align="center">
        {t('exams.start.rules')}
      </AppText>
      <Button
        label={t('exams.start.confirm')}
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={() => startExam(exam.id, { onSuccess: onClose })}
      />
      <Button
        variant="secondary"
        label={t('exams.start.cancel')}
        isDisabled={isPending}
        onPress={onClose}
      />
    </>
  );
}
