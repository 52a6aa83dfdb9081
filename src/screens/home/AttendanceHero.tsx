import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StudentSummary } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { HeroCard } from '../../components/HeroCard';
import { ProgressRing } from '../../components/ProgressRing';
import { attendanceAppearance } from '../../config/attendance';
import { spacing } from '../../config/spacing';
import { useFormat } from '../../hooks/useFormat';
import { shiftDate } from '../../utils/dates';

interface AttendanceHeroProps {
  summary: StudentSummary;
  today: string;
  onPress: () => void;
}

export function AttendanceHero({ summary, today, onPress }: AttendanceHeroProps) {
  const { t } = useTranslation();
  const { formatMonthName, formatRelativeDay } = useFormat();
  const { attendance, latestAttendance: latest, month } = summary;

  // "Present today" and "Present yesterday" take no preposition, unlike "Present on Saturday".
  const getLatestLabel = ({ status, date }: NonNullable<typeof latest>) =>
    t(date >= shiftDate(today, -1) ? 'home.statusRecently' : 'home.statusOnDay', {
      status: t(`attendance.status.${status}`),
      day: formatRelativeDay(date, today, { isMidSentence: true }),
    });

  return (
    <HeroCard onPress={onPress} style={styles.hero}>
      <View style={styles.text}>
        <AppText variant="caption" color="onHeroSecondary">
          {t('home.attendanceInMonth', { month: formatMonthName(month) })}
        </AppText>
        <AppText variant="title" color="onHero">
          {attendance.recordedCount === 0
            ? t('home.noClassesYet')
            : t('home.attendedClasses', {
                attendedCount: attendance.attendedCount,
                count: attendance.recordedCount,
              })}
        </AppText>
        {latest && (
          <View style={styles.latest}>
            <Chip
              tone="hero"
              icon={attendanceAppearance[latest.status].icon}
              label={getLatestLabel(latest)}
            />
          </View>
        )}
      </View>
      <ProgressRing percentage={attendance.percentage} size={92} isOnHero />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  latest: { marginTop: spacing.sm },
});
