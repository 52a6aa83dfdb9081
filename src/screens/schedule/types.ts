import type { Schemas } from '../../api/types';

export type WeekSchedule = Schemas['WeekSchedule'];
export type ScheduledClass = WeekSchedule['classes'][number];
export type ScheduledExam = WeekSchedule['exams'][number];
