import { useTranslation } from 'react-i18next';

import type { Exam } from '../../api/exams/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useStartExam } from '../../hooks/useStartExam';
import { ExamCard } from './ExamCard';
import { ExamTimer } from './ExamTimer';

/** A running attempt that this phone does not hold, such as one started on another phone. */
export function RemoteAttemptCard({ exam, deadline }: { exam: Exam; deadline: string }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { mutate: resumeExam, isPending, error } = useStartExam();

  return (
    <ExamCard
      title={exam.title}
      subtitle={t('exams.list.inProgress')}
      trailing={<ExamTimer deadline={deadline} />}
    >
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button
        label={t('exams.list.resume')}
        isLoading={isPending}
        onPress={() => resumeExam(exam.id)}
      />
    </ExamCard>
  );
}
