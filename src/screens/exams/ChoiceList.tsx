import { StyleSheet, View } from 'react-native';

import type { Question } from '../../api/exams/types';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { shadows } from '../../config/colors';
import { radii, spacing } from '../../config/spacing';
import { useServices } from '../../context/ServicesContext';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import type { TextDirection } from '../../utils/bidi';

const controls = {
  single: { role: 'radio', checkedIcon: 'radio-button-on', uncheckedIcon: 'radio-button-off' },
  multi: { role: 'checkbox', checkedIcon: 'checkbox', uncheckedIcon: 'square-outline' },
} as const;

interface ChoiceListProps {
  question: Question;
  direction: TextDirection;
  answer: string[];
  onChange: (answer: string[]) => void;
}

export function ChoiceList({ question, direction, answer, onChange }: ChoiceListProps) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const isReversed = direction !== useLocale().direction;
  const isMultiple = question.type === 'multi';
  const { role, checkedIcon, uncheckedIcon } = controls[isMultiple ? 'multi' : 'single'];

  function selectOption(value: string): void {
    haptics.playSelection();
    if (!isMultiple) onChange([value]);
    else if (answer.includes(value)) onChange(answer.filter((item) => item !== value));
    else onChange([...answer, value]);
  }

  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} style={styles.list}>
      {question.options.map((option, index) => {
        const isChecked = answer.includes(String(index));
        return (
          <Touchable
            key={index}
            role={role}
            aria-checked={isChecked}
            onPress={() => selectOption(String(index))}
            style={[
              styles.option,
              isReversed && styles.reversed,
              isChecked
                ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
                : { backgroundColor: colors.card, borderColor: colors.card },
            ]}
          >
            <Icon
              name={isChecked ? checkedIcon : uncheckedIcon}
              size={24}
              color={isChecked ? 'primary' : 'textSecondary'}
            />
            <AppText weight="medium" direction={direction} style={styles.text}>
              {option}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  option: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  reversed: { flexDirection: 'row-reverse' },
  text: { flex: 1 },
});
