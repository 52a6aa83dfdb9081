import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StudentSummary } from '../../api/types';
import { AppText } from '../../components/AppText';
import { ScoreText } from '../../components/ScoreText';
import { FigureCard } from './FigureCard';

interface LatestGradeCardProps {
  grade: StudentSummary['latestGrade'];
  onPress: () => void;
}

export function LatestGradeCard({ grade, onPress }: LatestGradeCardProps) {
  const { t } = useTranslation();
  return (
    <FigureCard
      icon="ribbon"
      tone="success"
      title={t('home.latestGrade')}
      caption={grade?.title ?? t('home.noGradesYet')}
      onPress={onPress}
    >
      <View style={styles.score}>
        {grade ? (
          <ScoreText score={grade.score} maxScore={grade.maxScore} variant="title" />
        ) : (
          <AppText aria-hidden variant="title">
            —
          </AppText>
        )}
      </View>
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  score: { alignItems: 'flex-start' },
});
