import type { Schemas } from '../../api/types';

export type WeekSchedule = Schemas['ScheduleResponse'];
export type ScheduledClass = Schemas['DatedClass'];
export type ScheduledExam = Schemas['ScheduledExam'];
