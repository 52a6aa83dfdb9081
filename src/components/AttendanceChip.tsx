import { useTranslation } from 'react-i18next';

import { attendanceAppearance, type AttendanceStatus } from '../config/attendance';
import { Chip } from './Chip';

export function AttendanceChip({ status }: { status: AttendanceStatus }) {
  const { t } = useTranslation();
  return <Chip label={t(`attendance.status.${status}`)} {...attendanceAppearance[status]} />;
}
