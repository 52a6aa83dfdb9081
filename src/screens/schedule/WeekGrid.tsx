import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { radii, spacing } from '../../config/spacing';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { buildWeekColumns, type WeekColumn } from './buildWeekColumns';
import { CELL_HEIGHT, ClassCell, GRID_MAX_FONT_SCALE } from './ClassCell';
import type { ScheduledClass, WeekSchedule } from './types';

/** The alpha channel of a #RRGGBBAA colour: 40%. */
const TRACK_ALPHA = '66';

interface WeekGridProps {
  schedule: WeekSchedule;
  today: string;
  onClassPress: (scheduledClass: ScheduledClass) => void;
}

export function WeekGrid({ schedule, today, onClassPress }: WeekGridProps) {
  const { colors } = useTheme();

  return (
    <Card style={styles.grid}>
      {buildWeekColumns(schedule).map((column) => (
        <View key={column.date} style={styles.column}>
          <DayHeader date={column.date} isToday={column.date === today} />
          <View style={[styles.track, { backgroundColor: colors.fill + TRACK_ALPHA }]}>
            {schedule.exams.length > 0 && <ExamFlag {...column} />}
            <View style={styles.cells}>
              {column.cells.map((cell, rowIndex) =>
                cell ? (
                  <ClassCell
                    key={rowIndex}
                    scheduledClass={cell}
                    onPress={() => onClassPress(cell)}
                  />
                ) : (
                  <View key={rowIndex} style={styles.emptyCell} />
                ),
              )}
            </View>
          </View>
        </View>
      ))}
    </Card>
  );
}

function DayHeader({ date, isToday }: { date: string; isToday: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, joinDetails } = useFormat();

  return (
    <View
      accessible
      aria-label={joinDetails([isToday ? t('common.today') : null, formatDate(date, 'full')])}
      style={styles.dayHeader}
    >
      <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
        {formatDate(date, 'weekdayShort')}
      </AppText>
      <View style={[styles.dayNumber, isToday && { backgroundColor: colors.primary }]}>
        <AppText
          variant="caption"
          weight="medium"
          color={isToday ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        >
          {formatDate(date, 'day')}
        </AppText>
      </View>
    </View>
  );
}

function ExamFlag({ date, exams }: WeekColumn) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatList } = useFormat();
  if (exams.length === 0) return <View style={styles.flag} />;

  return (
    <View
      accessible
      role="img"
      aria-label={t('schedule.examFlagLabel', {
        date: formatDate(date, 'full'),
        titles: formatList(exams.map(({ title }) => title)),
      })}
      style={[styles.flag, { backgroundColor: colors.warningTint }]}
    >
      <Icon name="flag" size={16} color="warning" />
      {exams.length > 1 && (
        <AppText variant="label" color="warning" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
          {exams.length}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding and the gap leave each column 44 points on a 375-point screen.
  grid: {
    flexDirection: 'row',
    gap: 3,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  column: { flex: 1, gap: spacing.sm },
  dayHeader: { alignItems: 'center', gap: spacing.xs / 2 },
  dayNumber: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  track: { minHeight: 96, borderRadius: radii.tile },
  flag: {
    height: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs / 2,
    borderRadius: radii.tile,
  },
  cells: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  emptyCell: { height: CELL_HEIGHT },
});
