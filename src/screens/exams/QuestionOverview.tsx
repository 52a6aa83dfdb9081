import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { QUESTION_BUTTON_INSET, QuestionButton } from './QuestionButton';

const COLUMN_COUNT = 7;

interface QuestionOverviewProps {
  answeredFlags: boolean[];
  currentIndex: number;
  onSelect: (index: number) => void;
  onSubmit: () => void;
}

export function QuestionOverview({
  answeredFlags,
  currentIndex,
  onSelect,
  onSubmit,
}: QuestionOverviewProps) {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('exams.answeredCount', {
          answeredCount: answeredFlags.filter(Boolean).length,
          questionCount: answeredFlags.length,
        })}
      </AppText>
      <View style={styles.grid}>
        {answeredFlags.map((isAnswered, index) => (
          <QuestionButton
            key={index}
            index={index}
            isCurrent={index === currentIndex}
            isAnswered={isAnswered}
            onSelect={onSelect}
            style={styles.cell}
          />
        ))}
      </View>
      <Button variant="secondary" label={t('exams.submit.confirm')} onPress={onSubmit} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -QUESTION_BUTTON_INSET },
  // Rounded down, because a row whose widths exceed 100% would wrap its last cell.
  cell: { width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%` },
});
