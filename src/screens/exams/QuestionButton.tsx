import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { radii, sizes } from '../../config/spacing';
import { useTheme } from '../../hooks/useTheme';

/** Half of the visible gap between buttons. It is padding, so it belongs to the touch target. */
export const QUESTION_BUTTON_INSET = 3;

const appearances = {
  current: { background: 'primary', foreground: 'onPrimary' },
  answered: { background: 'primaryTint', foreground: 'primary' },
  unanswered: { background: 'card', foreground: 'textSecondary' },
} as const;

interface QuestionButtonProps {
  index: number;
  isCurrent: boolean;
  isAnswered: boolean;
  onSelect: (index: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function QuestionButton({
  index,
  isCurrent,
  isAnswered,
  onSelect,
  style,
}: QuestionButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const status = isAnswered ? 'answered' : 'unanswered';
  const { background, foreground } = appearances[isCurrent ? 'current' : status];

  return (
    <Touchable
      aria-label={t(`exams.taking.${status}Question`, { number: index + 1 })}
      aria-selected={isCurrent}
      onPress={() => onSelect(index)}
      style={[styles.target, style]}
    >
      <View style={[styles.tile, { backgroundColor: colors[background] }]}>
        <AppText variant="caption" weight="semibold" color={foreground} maxFontSizeMultiplier={1.3}>
          {index + 1}
        </AppText>
        {isAnswered && <View style={[styles.mark, { backgroundColor: colors[foreground] }]} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, padding: QUESTION_BUTTON_INSET },
  tile: { height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
  mark: { position: 'absolute', bottom: 5, width: 10, height: 2, borderRadius: radii.pill },
});
