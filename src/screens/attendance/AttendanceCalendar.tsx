import { StyleSheet, View } from 'react-native';

import type { MonthlyAttendance } from '../../api/recordTypes';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { attendanceAppearance, type AttendanceStatus } from '../../config/attendance';
import { getToneColors } from '../../config/colors';
import { radii, spacing } from '../../config/spacing';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { getCalendarWeeks } from '../../utils/calendar';
import { getMonth } from '../../utils/dates';

// Seven columns have no room for larger text. The list of records has no such limit.
const MAX_FONT_SCALE = 1.2;

interface AttendanceCalendarProps {
  attendance: MonthlyAttendance;
  today: string;
}

/** Hidden from VoiceOver, because the list of records gives the same facts in fewer swipes. */
export function AttendanceCalendar({ attendance, today }: AttendanceCalendarProps) {
  const { formatDate } = useFormat();
  const weeks = getCalendarWeeks(attendance.month);
  const statusByDate = new Map(attendance.records.map(({ date, status }) => [date, status]));

  return (
    <View aria-hidden style={styles.calendar}>
      <View style={styles.week}>
        {weeks[0]?.map((date) => (
          <AppText
            key={date}
            variant="label"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.column}
          >
            {formatDate(date, 'weekdayShort')}
          </AppText>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map((date) => (
            <View key={date} style={styles.column}>
              {getMonth(date) === attendance.month && (
                <CalendarDay date={date} status={statusByDate.get(date)} isToday={date === today} />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

interface CalendarDayProps {
  date: string;
  status?: AttendanceStatus;
  isToday: boolean;
}

function CalendarDay({ date, status, isToday }: CalendarDayProps) {
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const appearance = status && attendanceAppearance[status];

  return (
    <View
      style={[
        styles.day,
        appearance && { backgroundColor: getToneColors(colors, appearance.tone).background },
        isToday && [styles.today, { borderColor: colors.primary }],
      ]}
    >
      <AppText
        variant="caption"
        weight={appearance || isToday ? 'semibold' : 'regular'}
        color={appearance?.tone ?? (isToday ? 'primary' : 'textSecondary')}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDate(date, 'day')}
      </AppText>
      {appearance && (
        <View style={[styles.mark, { backgroundColor: colors.card }]}>
          <Icon name={appearance.icon} size={13} color={appearance.tone} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: 6 },
  week: { flexDirection: 'row', gap: 6 },
  column: { flex: 1 },
  day: { minHeight: 34, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  today: { borderWidth: 1.5 },
  mark: {
    position: 'absolute',
    top: -spacing.xs,
    end: -spacing.xs,
    width: 15,
    height: 15,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
