import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../config/spacing';
import { useServices } from '../context/ServicesContext';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface PeriodStepperProps {
  label: string;
  previousLabel: string;
  nextLabel: string;
  /** An arrow without a handler is disabled. */
  onPrevious?: () => void;
  onNext?: () => void;
  onLabelPress?: () => void;
  labelHint?: string;
}

export function PeriodStepper({
  label,
  previousLabel,
  nextLabel,
  onPrevious,
  onNext,
  onLabelPress,
  labelHint,
}: PeriodStepperProps) {
  const title = (
    <AppText weight="medium" align="center">
      {label}
    </AppText>
  );
  return (
    <Card style={styles.card}>
      <StepButton icon="chevron-back" label={previousLabel} onPress={onPrevious} />
      {onLabelPress ? (
        <Touchable accessibilityHint={labelHint} onPress={onLabelPress} style={styles.title}>
          {title}
        </Touchable>
      ) : (
        <View style={styles.title}>{title}</View>
      )}
      <StepButton icon="chevron-forward" label={nextLabel} onPress={onNext} />
    </Card>
  );
}

interface StepButtonProps {
  icon: IconName;
  label: string;
  onPress?: () => void;
}

function StepButton({ icon, label, onPress }: StepButtonProps) {
  const { haptics } = useServices();
  return (
    <IconButton
      icon={icon}
      variant="plain"
      color={onPress ? 'primary' : 'textSecondary'}
      accessibilityLabel={label}
      isDisabled={!onPress}
      onPress={() => {
        haptics.playSelection();
        onPress?.();
      }}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs / 2 },
  title: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
