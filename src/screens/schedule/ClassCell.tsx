import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { getToneColors } from '../../config/colors';
import { radii, spacing } from '../../config/spacing';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { classAppearance } from './classes';
import type { ScheduledClass } from './types';

export const CELL_HEIGHT = 50;
/** Seven columns cannot grow further. The lists below the grid repeat its content at any size. */
export const GRID_MAX_FONT_SCALE = 1.15;
/** The alpha channel of a #RRGGBBAA colour: 20%. */
const BORDER_ALPHA = '33';

interface ClassCellProps {
  scheduledClass: ScheduledClass;
  onPress: () => void;
}

export function ClassCell({ scheduledClass, onPress }: ClassCellProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatTimeParts, formatTimeRange } = useFormat();
  const { date, startTime, endTime, status } = scheduledClass;
  const { tone, icon } = classAppearance[status];
  const { foreground, background } = getToneColors(colors, tone);
  const { clock, period } = formatTimeParts(startTime);

  return (
    <Touchable
      aria-label={t('schedule.classLabel', {
        status: t(`schedule.status.${status}`),
        date: formatDate(date, 'full'),
        time: formatTimeRange(startTime, endTime),
      })}
      onPress={onPress}
      style={[styles.cell, { backgroundColor: background, borderColor: foreground + BORDER_ALPHA }]}
    >
      {[clock, period].map((line) => (
        <AppText
          key={line}
          variant="label"
          weight="semibold"
          color={tone}
          // A line through the Arabic period, a single letter, makes it another letter.
          isStruckThrough={status === 'cancelled' && line === clock}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        >
          {line}
        </AppText>
      ))}
      {status === 'makeup' && (
        <View style={styles.mark}>
          <Icon name={icon} size={14} color={tone} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    height: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  mark: { position: 'absolute', top: -spacing.xs, end: -spacing.xs / 2 },
});
