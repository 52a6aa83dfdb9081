import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { LocalAttempt } from '../../api/exams/localAttempt';
import type { Exam } from '../../api/exams/types';
import { Chip } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ScoreText } from '../../components/ScoreText';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useExamTimeParts } from '../../hooks/useExamTimeParts';
import { useFormat } from '../../hooks/useFormat';
import { getCompletionTime } from '../../utils/examSections';

export function UpcomingExamRow({ exam }: { exam: Exam }) {
  const { t } = useTranslation();
  const openingTime = useExamTimeParts(exam.opensAt);
  return (
    <ListRow
      title={exam.title}
      subtitle={t('exams.list.opens', openingTime)}
      leading={<IconTile icon="lock-closed" tone="neutral" />}
    />
  );
}

export function QueuedAttemptRow({ attempt }: { attempt: LocalAttempt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={attempt.title}
      subtitle={t('exams.willSubmit')}
      leading={<IconTile icon="cloud-upload" tone="warning" />}
      hasChevron
      onPress={() => navigation.navigate('ExamResult', { attemptId: attempt.id })}
    />
  );
}

export function CompletedExamRow({ exam }: { exam: Exam }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstant } = useFormat();
  const { timeZone } = useSelectedStudent().teacher;
  const { title, attempt, maxScore } = exam;
  const subtitle = formatInstant(getCompletionTime(exam), timeZone, 'date');

  if (!attempt) {
    return (
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon="close" tone="danger" />}
        trailing={<Chip tone="danger" label={t('exams.list.missed')} />}
      />
    );
  }

  const rowProps = {
    title,
    subtitle,
    onPress: () => navigation.navigate('ExamResult', { attemptId: attempt.id }),
  };
  return attempt.score === null ? (
    <ListRow
      {...rowProps}
      leading={<IconTile icon="hourglass" tone="warning" />}
      trailing={<Chip tone="warning" label={t('exams.awaitingMarking')} />}
    />
  ) : (
    <ListRow
      {...rowProps}
      leading={<IconTile icon="checkmark-done" tone="success" />}
      trailing={<ScoreText score={attempt.score} maxScore={maxScore} />}
    />
  );
}
