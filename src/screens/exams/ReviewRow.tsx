import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isAnswered } from '../../api/exams/localAttempt';
import type { Question, ReviewItem } from '../../api/exams/types';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { Tone } from '../../config/colors';
import { useFormat } from '../../hooks/useFormat';
import { useLocale } from '../../hooks/useLocale';
import { isolateText } from '../../utils/bidi';

const appearances: Record<ReviewItem['outcome'], { icon: IconName; tone: Tone }> = {
  correct: { icon: 'checkmark-circle', tone: 'success' },
  partial: { icon: 'contrast', tone: 'warning' },
  incorrect: { icon: 'close-circle', tone: 'danger' },
  unanswered: { icon: 'remove-circle', tone: 'neutral' },
  awaiting_marking: { icon: 'hourglass', tone: 'warning' },
};

interface ReviewRowProps {
  question: Question;
  answer: string[];
  /** Absent while the teacher withholds the review. */
  review: ReviewItem | undefined;
}

export function ReviewRow({ question, answer, review }: ReviewRowProps) {
  const { t } = useTranslation();
  const { formatList, formatNumber } = useFormat();
  const { direction } = useLocale();

  const formatOptions = (indexes: number[]) =>
    formatList(question.options.filter((_, index) => indexes.includes(index)));
  const answerText = question.type === 'text' ? answer[0] : formatOptions(answer.map(Number));
  const correctOptions = review?.outcome === 'correct' ? null : review?.correctOptions;

  return (
    <ListRow
      title={`${question.order}. ${isolateText(question.prompt, direction)}`}
      subtitle={isAnswered(answer) ? answerText : t('exams.result.outcome.unanswered')}
      leading={review && <OutcomeIcon outcome={review.outcome} />}
      trailing={
        review && (
          <AppText variant="caption" color="textSecondary">
            {`${review.score === null ? '–' : formatNumber(review.score)} / ${formatNumber(question.points)}`}
          </AppText>
        )
      }
    >
      {correctOptions && (
        <AppText variant="caption" color="success">
          {t('exams.result.correctAnswer', { answer: formatOptions(correctOptions) })}
        </AppText>
      )}
    </ListRow>
  );
}

function OutcomeIcon({ outcome }: { outcome: ReviewItem['outcome'] }) {
  const { t } = useTranslation();
  const { icon, tone } = appearances[outcome];
  return (
    <View role="img" aria-label={t(`exams.result.outcome.${outcome}`)}>
      <Icon name={icon} size={24} color={tone} />
    </View>
  );
}
