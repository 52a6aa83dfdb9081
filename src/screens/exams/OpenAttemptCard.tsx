import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isAnswered, type LocalAttempt } from '../../api/exams/localAttempt';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { spacing } from '../../config/spacing';
import { ExamCard } from './ExamCard';
import { ExamTimer } from './ExamTimer';

/** An attempt that is running on this phone, which resumes without a connection. */
export function OpenAttemptCard({ attempt }: { attempt: LocalAttempt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const questionCount = attempt.questions.length;
  const answeredCount = Object.values(attempt.answers).filter(isAnswered).length;
  const progress = t('exams.answeredCount', { answeredCount, questionCount });

  return (
    <ExamCard title={attempt.title} subtitle={progress}>
      <View style={styles.status}>
        <View style={styles.progress}>
          <ProgressBar
            percentage={(100 * answeredCount) / questionCount}
            accessibilityLabel={progress}
          />
        </View>
        <ExamTimer deadline={attempt.deadline} />
      </View>
      <Button
        label={t('exams.list.resume')}
        onPress={() => navigation.navigate('ExamTaking', { attemptId: attempt.id })}
      />
    </ExamCard>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1 },
});
