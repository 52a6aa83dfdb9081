import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isAnswered } from '../../api/exams/localAttempt';
import type { Question, ReviewItem } from '../../api/exams/types';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import type { Tone } from '../../config/colors';
import { spacing } from '../../config/spacing';
import { useFormat } from '../../hooks/useFormat';
import { useLocale } from '../../hooks/useLocale';
import { getTextDirection } from '../../utils/bidi';

const appearances: Record<ReviewItem['outcome'], { icon: IconName; tone: Tone }> = {
  correct: { icon: 'checkmark-circle', tone: 'success' },
  partial: { icon: 'contrast', tone: 'warning' },
  incorrect: { icon: 'close-circle', tone: 'danger' },
  unanswered: { icon: 'remove-circle', tone: 'neutral' },
  awaiting_marking: { icon: 'hourglass', tone: 'warning' },
};

interface ReviewRowProps {
  question: Question;
  answer: string[] | undefined;
  /** Absent while the teacher withholds the review. */
  review: ReviewItem | undefined;
}

/** Like the question's page, the row has the direction of the prompt, not of the app. */
export const ReviewRow = memo(function ReviewRow({
  question,
  answer = [],
  review,
}: ReviewRowProps) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const direction = getTextDirection(question.prompt);
  const isReversed = direction !== useLocale().direction;

  const formatOptions = (indexes: number[]) =>
    formatList(question.options.filter((_, index) => indexes.includes(index)));
  const answerText = question.type === 'text' ? answer[0] : formatOptions(answer.map(Number));
  const correctOptions = review?.outcome === 'correct' ? null : review?.correctOptions;

  return (
    <View accessible style={[styles.row, isReversed && styles.reversed]}>
      {review && <OutcomeIcon outcome={review.outcome} />}
      <View style={styles.text}>
        <AppText weight="medium" direction={direction}>
          {`${question.order}. ${question.prompt}`}
        </AppText>
        <AppText variant="caption" color="textSecondary" direction={direction}>
          {isAnswered(answer) ? answerText : t('exams.result.outcome.unanswered')}
        </AppText>
        {correctOptions && (
          <AppText variant="caption" color="success" direction={direction}>
            {t('exams.result.correctAnswer', { answer: formatOptions(correctOptions) })}
          </AppText>
        )}
      </View>
      {review && <QuestionScore score={review.score} points={question.points} />}
    </View>
  );
});

function QuestionScore({ score, points }: { score: number | null; points: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const values = {
    score: score === null ? '–' : formatNumber(score),
    maxScore: formatNumber(points),
  };
  const spokenScore =
    score === null ? t('exams.markCount', { count: points }) : t('common.spokenScore', values);
  return (
    <AppText
      aria-label={spokenScore}
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={1.4}
    >
      {`${values.score} / ${values.maxScore}`}
    </AppText>
  );
}

function OutcomeIcon({ outcome }: { outcome: ReviewItem['outcome'] }) {
  const { t } = useTranslation();
  const { icon, tone } = appearances[outcome];
  return (
    // Without `accessible`, iOS flattens this view away, together with its label.
    <View accessible role="img" aria-label={t(`exams.result.outcome.${outcome}`)}>
      <Icon name={icon} size={24} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  reversed: { flexDirection: 'row-reverse' },
  text: { flex: 1 },
});
