import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Exam } from '../../api/exams/types';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { spacing } from '../../config/spacing';
import { useExamTimeParts } from '../../hooks/useExamTimeParts';
import { ExamCard } from './ExamCard';

export function StartableExamCard({ exam, onStart }: { exam: Exam; onStart: () => void }) {
  const { t } = useTranslation();
  const closingTime = useExamTimeParts(exam.closesAt);

  return (
    <ExamCard title={exam.title} subtitle={t('exams.list.closes', closingTime)}>
      <View style={styles.chips}>
        <Chip
          tone="neutral"
          icon="timer-outline"
          label={t('exams.list.duration', { count: exam.durationMin })}
        />
        <Chip
          tone="neutral"
          icon="list-outline"
          label={t('exams.questionCount', { count: exam.questionCount })}
        />
        <Chip
          tone="neutral"
          icon="ribbon-outline"
          label={t('exams.markCount', { count: exam.maxScore })}
        />
      </View>
      <Button label={t('exams.list.start')} onPress={onStart} />
    </ExamCard>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
