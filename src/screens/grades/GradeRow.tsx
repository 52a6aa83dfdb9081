import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Grade } from '../../api/recordTypes';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { ScoreText } from '../../components/ScoreText';
import { spacing } from '../../config/spacing';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';

/** From this age, a date without its year could be mistaken for a recent one. */
const AMBIGUOUS_AGE_IN_MONTHS = 10;

interface GradeRowProps {
  grade: Grade;
  /** True in a list of several kinds. */
  showsKind?: boolean;
}

export const GradeRow = memo(function GradeRow({ grade, showsKind = false }: GradeRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, joinDetails } = useFormat();
  const { today } = useSelectedStudent();
  const isRecent =
    differenceInMonths(parseISO(today), parseISO(grade.date)) < AMBIGUOUS_AGE_IN_MONTHS;
  const date = formatDate(grade.date, isRecent ? 'dayMonth' : 'dayMonthYear');

  return (
    <ListRow
      title={grade.title}
      subtitle={joinDetails([showsKind && t(`grades.kind.${grade.kind}`), date])}
      trailing={<ScoreText score={grade.score} maxScore={grade.maxScore} />}
    >
      {grade.note ? (
        <View style={[styles.note, { borderStartColor: colors.border }]}>
          <AppText variant="caption" color="textSecondary" align="script">
            {grade.note}
          </AppText>
        </View>
      ) : null}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  note: { marginTop: spacing.xs, paddingStart: spacing.sm, borderStartWidth: 2 },
});
