export const attendanceAppearance = {
  present: { tone: 'success', icon: 'checkmark-circle' },
  late: { tone: 'warning', icon: 'time' },
  absent: { tone: 'danger', icon: 'close-circle' },
} as const;

export type AttendanceStatus = keyof typeof attendanceAppearance;
