import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MonthlyAttendance } from '../../api/recordTypes';
import { ProgressRing } from '../../components/ProgressRing';
import { Skeleton } from '../../components/Skeleton';
import { StatRow } from '../../components/StatRow';
import { attendanceAppearance } from '../../config/attendance';
import { radii, spacing } from '../../config/spacing';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';

const RING_SIZE = 76;
const STATUSES = ['present', 'late', 'absent'] as const;

export function AttendanceSummary({ attendance }: { attendance: MonthlyAttendance }) {
  const { t } = useTranslation();
  const { formatPercentage } = useFormat();
  const isLargeText = useIsLargeText();
  const { percentage } = attendance;

  return (
    <View style={[styles.row, isLargeText && styles.wrapped]}>
      <ProgressRing
        percentage={percentage}
        size={RING_SIZE}
        accessibilityLabel={
          percentage === null
            ? t('attendance.noPercentage')
            : t('attendance.percentage', { percentage: formatPercentage(percentage) })
        }
      />
      <StatRow
        stats={STATUSES.map((status) => ({
          label: t(`attendance.status.${status}`),
          value: attendance[`${status}Count`],
          color: attendanceAppearance[status].tone,
        }))}
      />
    </View>
  );
}

export function AttendanceSummarySkeleton() {
  return (
    <View style={[styles.row, styles.skeleton]}>
      <Skeleton width={RING_SIZE} height={RING_SIZE} radius={radii.pill} />
      {STATUSES.map((status) => (
        <Skeleton key={status} width={52} height={44} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrapped: { flexWrap: 'wrap', justifyContent: 'center' },
  skeleton: { justifyContent: 'space-between' },
});
