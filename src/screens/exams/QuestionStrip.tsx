import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { sizes, spacing } from '../../config/spacing';
import { QUESTION_BUTTON_INSET, QuestionButton } from './QuestionButton';

interface QuestionStripProps {
  /** For each question, whether it has an answer. */
  answeredFlags: boolean[];
  currentIndex: number;
  onSelect: (index: number) => void;
  onShowAll: () => void;
}

/** Shows every question if they fit, or else those around the current one. */
export function QuestionStrip({
  answeredFlags,
  currentIndex,
  onSelect,
  onShowAll,
}: QuestionStripProps) {
  const { t } = useTranslation();
  const rowWidth = useWindowDimensions().width - 2 * (spacing.lg - QUESTION_BUTTON_INSET);
  const slotCount = Math.floor(rowWidth / sizes.touchTarget);
  const hasOverflow = answeredFlags.length > slotCount;
  const visibleCount = hasOverflow ? slotCount - 1 : answeredFlags.length;
  const centeredIndex = Math.max(0, currentIndex - Math.floor(visibleCount / 2));
  const firstIndex = Math.min(centeredIndex, answeredFlags.length - visibleCount);

  return (
    <View style={styles.strip}>
      {answeredFlags.slice(firstIndex, firstIndex + visibleCount).map((isAnswered, offset) => (
        <QuestionButton
          key={firstIndex + offset}
          index={firstIndex + offset}
          isCurrent={firstIndex + offset === currentIndex}
          isAnswered={isAnswered}
          onSelect={onSelect}
          style={{ width: rowWidth / slotCount }}
        />
      ))}
      {hasOverflow && (
        <IconButton
          icon="grid-outline"
          variant="plain"
          color="primary"
          accessibilityLabel={t('exams.taking.allQuestions')}
          onPress={onShowAll}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -QUESTION_BUTTON_INSET },
});
