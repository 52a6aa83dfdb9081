import type { ScheduledExam, WeekSchedule } from '../../screens/schedule/types';
import { TODAY } from './factories';

export const SCHEDULE_ROUTE = 'GET /students/{studentId}/schedule';

export function createWeekSchedule(overrides: Partial<WeekSchedule> = {}): WeekSchedule {
  return {
    weekStart: '2027-01-09',
    today: TODAY,
    classes: [],
    exceptions: [],
    exams: [],
    ...overrides,
  };
}

export function createScheduledExam(overrides: Partial<ScheduledExam> = {}): ScheduledExam {
  return {
    id: 'exam-1',
    title: 'Quadratic equations',
    date: '2027-01-12',
    opensAt: '2027-01-12T08:00:00Z',
    closesAt: '2027-01-12T20:00:00Z',
    durationMin: 30,
    ...overrides,
  };
}
