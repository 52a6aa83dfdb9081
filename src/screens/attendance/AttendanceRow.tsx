import { useTranslation } from 'react-i18next';

import type { AttendanceRecord } from '../../api/recordTypes';
import { AttendanceChip } from '../../components/AttendanceChip';
import { DateLabel } from '../../components/DateLabel';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/useFormat';
import { getZonedDateTime } from '../../utils/dates';

interface AttendanceRowProps {
  record: AttendanceRecord;
  timeZone: string;
}

export function AttendanceRow({ record, timeZone }: AttendanceRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();

  function getDetail(): string {
    if (record.minutesLate) return t('attendance.minutesLate', { count: record.minutesLate });
    const recorded = getZonedDateTime(record.recordedAt, timeZone);
    return recorded.date === record.date
      ? t('attendance.recordedAt', { time: formatTime(recorded.time) })
      : t('attendance.recordedOn', { date: formatDate(recorded.date) });
  }

  const detail = getDetail();
  const status = t(`attendance.status.${record.status}`);
  return (
    <ListRow
      leading={<DateLabel date={record.date} />}
      title={t('attendance.weekdayClass', { weekday: formatDate(record.date, 'weekday') })}
      subtitle={detail}
      trailing={<AttendanceChip status={record.status} />}
      accessibilityLabel={`${formatDate(record.date, 'full')}, ${status}, ${detail}`}
    />
  );
}
