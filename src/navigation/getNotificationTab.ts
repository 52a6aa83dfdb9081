import type { NavigatorScreenParams } from '@react-navigation/native';

import type { NotificationTarget } from '../api/notifications/types';
import type { Role } from '../api/types';
import { getMonth } from '../utils/dates';
import type { TabParamList } from './types';

/** The tab that shows a notification's record. A student and a parent have different tabs. */
export function getNotificationTab(
  { type, date, gradeKind }: NotificationTarget,
  role: Role,
): NavigatorScreenParams<TabParamList> {
  const isParent = role === 'parent';
  const month = getMonth(date);

  switch (type) {
    case 'attendance':
      return { screen: isParent ? 'Attendance' : 'Report', params: { month } };
    case 'grade':
      return isParent
        ? { screen: 'Grades', params: { kind: gradeKind ?? undefined } }
        : { screen: 'Report', params: { month } };
    case 'class_cancelled':
      return { screen: 'Schedule', params: { date } };
    case 'new_exam':
      return isParent ? { screen: 'Schedule', params: { date } } : { screen: 'Exams' };
  }
}
