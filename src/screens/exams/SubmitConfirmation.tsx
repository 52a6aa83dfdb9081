import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useFormat } from '../../hooks/useFormat';

const MAX_NAMED_QUESTIONS = 10;

interface SubmitConfirmationProps {
  answeredFlags: boolean[];
  onSubmit: () => void;
  onSelect: (index: number) => void;
  onCancel: () => void;
}

export function SubmitConfirmation({
  answeredFlags,
  onSubmit,
  onSelect,
  onCancel,
}: SubmitConfirmationProps) {
  const { t } = useTranslation();
  const firstUnansweredIndex = answeredFlags.indexOf(false);
  const isComplete = firstUnansweredIndex === -1;

  return (
    <>
      {isComplete ? (
        <Banner tone="success" icon="checkmark-circle" message={t('exams.submit.allAnswered')} />
      ) : (
        <UnansweredBanner answeredFlags={answeredFlags} />
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        {t('exams.submit.isFinal')}
      </AppText>
      <Button label={t('exams.submit.confirm')} onPress={onSubmit} />
      {isComplete ? (
        <Button variant="secondary" label={t('exams.submit.cancel')} onPress={onCancel} />
      ) : (
        <Button
          variant="secondary"
          label={t('exams.submit.goToQuestion', { number: firstUnansweredIndex + 1 })}
          onPress={() => onSelect(firstUnansweredIndex)}
        />
      )}
    </>
  );
}

function UnansweredBanner({ answeredFlags }: { answeredFlags: boolean[] }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const numbers = answeredFlags.flatMap((isAnswered, index) => (isAnswered ? [] : `${index + 1}`));
  const items = numbers.slice(0, MAX_NAMED_QUESTIONS);
  if (numbers.length > items.length) {
    items.push(t('exams.submit.moreQuestions', { questionCount: numbers.length - items.length }));
  }
  const values = { count: numbers.length, numbers: formatList(items) };
  return <Banner message={t('exams.submit.unanswered', values)} />;
}
