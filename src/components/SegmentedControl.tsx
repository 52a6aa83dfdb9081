import { StyleSheet, View } from 'react-native';

import { shadows } from '../config/colors';
import { radii, sizes, spacing } from '../config/spacing';
import { useServices } from '../context/ServicesContext';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const THUMB_INSET = 3;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const isLargeText = useIsLargeText();

  const selectValue = (nextValue: Value) => {
    if (nextValue === value) return;
    haptics.playSelection();
    onChange(nextValue);
  };

  return (
    <View
      // iOS has no trait for a tab: VoiceOver names the subviews of a `tabbar` view as tabs.
      accessibilityRole="tabbar"
      collapsable={false}
      style={[styles.track, isLargeText && styles.wrapped, { backgroundColor: colors.fill }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, options.length === 2 && styles.equalWidth]}
          >
            {isSelected && <View style={[styles.thumb, { backgroundColor: colors.card }]} />}
            <AppText
              variant="caption"
              weight="medium"
              align="center"
              color={isSelected ? 'primary' : 'textSecondary'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.control },
  wrapped: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  equalWidth: { flexBasis: 0 },
  thumb: {
    position: 'absolute',
    inset: THUMB_INSET,
    borderRadius: radii.control - THUMB_INSET,
    boxShadow: shadows.raised,
  },
});
