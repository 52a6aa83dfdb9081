import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Grade } from '../../api/recordTypes';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { HeroCard } from '../../components/HeroCard';
import { ProgressRing } from '../../components/ProgressRing';
import { spacing } from '../../config/spacing';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useFormat } from '../../hooks/useFormat';

export function OverallEvaluation({ grade }: { grade: Grade }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const score = formatNumber(grade.score);
  const maxScore = formatNumber(grade.maxScore);

  return (
    <>
      <HeroCard style={styles.row}>
        <View accessible style={styles.text}>
          <AppText variant="caption" color="onHeroSecondary">
            {formatDate(grade.date, 'dayMonthYear')}
          </AppText>
          <AppText variant="heading" color="onHero" align="script">
            {grade.title}
          </AppText>
        </View>
        <ProgressRing
          isOnHero
          size={96}
          percentage={grade.percentage}
          accessibilityLabel={t('common.spokenScore', { score, maxScore })}
        >
          <AppText variant="title" color="onHero" allowFontScaling={false} style={styles.score}>
            {score}
          </AppText>
          <AppText variant="label" color="onHeroSecondary" allowFontScaling={false}>
            {t('grades.outOf', { maxScore })}
          </AppText>
        </ProgressRing>
      </HeroCard>
      {grade.note ? <TeacherComment comment={grade.note} /> : null}
    </>
  );
}

function TeacherComment({ comment }: { comment: string }) {
  const { t } = useTranslation();
  const { teacher } = useSelectedStudent();
  return (
    <Card style={styles.comment}>
      <View accessible style={styles.row}>
        <Avatar name={teacher.name} size={40} />
        <View style={styles.text}>
          <AppText weight="medium">{teacher.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('grades.teacherComment')}
          </AppText>
        </View>
      </View>
      <AppText align="script">{comment}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  score: { marginBottom: -spacing.xs },
  comment: { gap: spacing.md },
});
