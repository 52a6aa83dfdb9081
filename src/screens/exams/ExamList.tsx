import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isOpen, isQueued } from '../../api/exams/localAttempt';
import type { Exam } from '../../api/exams/types';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { SectionTitle } from '../../components/SectionTitle';
import { spacing } from '../../config/spacing';
import type { RefreshHandler } from '../../hooks/usePullToRefresh';
import { useLocalAttempts } from '../../hooks/useLocalAttempts';
import { useServerTime } from '../../hooks/useServerTime';
import { getLastTransitionTime, groupExams } from '../../utils/examSections';
import { CompletedExamRow, QueuedAttemptRow, UpcomingExamRow } from './ExamRows';
import { OpenAttemptCard } from './OpenAttemptCard';
import { RemoteAttemptCard } from './RemoteAttemptCard';
import { StartableExamCard } from './StartableExamCard';

interface ExamListProps {
  exams: Exam[];
  onStart: (exam: Exam) => void;
  onRefresh: RefreshHandler;
  onEndReached: () => void;
  isLoadingMore: boolean;
}

export function ExamList({ exams, onStart, ...listProps }: ExamListProps) {
  const { t } = useTranslation();
  const { attempts } = useLocalAttempts();
  const transitionTime = useServerTime((time) => getLastTransitionTime(exams, time));
  // The phone knows more than the server about an attempt that it holds.
  const otherExams = exams.filter(({ id }) => !attempts.some(({ examId }) => examId === id));
  const { available, upcoming, completed } = groupExams(otherExams, transitionTime);

  const cards = [
    ...attempts.filter(isOpen).map((item) => <OpenAttemptCard key={item.id} attempt={item} />),
    ...available.map((exam) =>
      exam.attempt ? (
        <RemoteAttemptCard key={exam.id} exam={exam} deadline={exam.attempt.deadline} />
      ) : (
        <StartableExamCard key={exam.id} exam={exam} onStart={() => onStart(exam)} />
      ),
    ),
  ];
  const upcomingRows = upcoming.map((exam) => <UpcomingExamRow key={exam.id} exam={exam} />);
  const completedRows = [
    ...attempts.filter(isQueued).map((item) => <QueuedAttemptRow key={item.id} attempt={item} />),
    ...completed.map((exam) => <CompletedExamRow key={exam.id} exam={exam} />),
  ];

  return (
    <GroupedList
      {...listProps}
      header={
        cards.length > 0 && (
          <View>
            <SectionTitle title={t('exams.list.available')} />
            <View style={styles.cards}>{cards}</View>
          </View>
        )
      }
      sections={[
        { key: 'upcoming', title: t('exams.list.upcoming'), data: upcomingRows },
        { key: 'completed', title: t('exams.list.completed'), data: completedRows },
      ]}
      getItemKey={(row) => String(row.key)}
      renderItem={(row) => row}
      emptyState={cards.length === 0 ? <NoExams /> : undefined}
    />
  );
}

function NoExams() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="document-text-outline"
      title={t('exams.list.emptyTitle')}
      message={t('exams.list.emptyMessage')}
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
