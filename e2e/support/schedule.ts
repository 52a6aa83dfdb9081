import { randomUUID } from 'node:crypto';

import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';

import { getWeekStart, shiftDate } from '../../src/utils/dates';
import { createExam } from './exams';
import type { TestTeacher } from './teacher';

export interface ClassTimes {
  startTime: string;
  endTime: string;
}

const EVENING: ClassTimes = { startTime: '17:00', endTime: '18:30' };

/** Writes the schedule of the teacher's group through the Teacher API. */
export function createScheduleWriter(teacher: TestTeacher) {
  const { api, groupId, today } = teacher;
  return {
    /** The date `dayOffset` days after the Saturday that starts this week. */
    getDate: (dayOffset: number) => shiftDate(getWeekStart(today), dayOffset),

    /** Adds a class on the weekday of `date`, and returns its slot id. */
    async addWeeklyClass(date: string, times = EVENING) {
      const slotId = randomUUID();
      await api.PUT('/teacher/slots/{slotId}', {
        params: { path: { slotId } },
        body: { groupId, weekday: getDay(parseISO(date)), ...times },
      });
      return slotId;
    },

    async cancelClass(slotId: string, date: string, reason?: string) {
      await api.PUT('/teacher/class-exceptions/{exceptionId}', {
        params: { path: { exceptionId: randomUUID() } },
        body: { type: 'cancelled', slotId, date, reason },
      });
    },

    async addMakeUpClass(date: string, times: ClassTimes, reason?: string) {
      await api.PUT('/teacher/class-exceptions/{exceptionId}', {
        params: { path: { exceptionId: randomUUID() } },
        body: { type: 'makeup', groupId, date, ...times, reason },
      });
    },

    async addExam(date: string, title: string) {
      const opening = { opensAt: `${date}T08:00:00Z`, closesAt: `${date}T18:00:00Z` };
      await createExam(teacher, { title, ...opening, durationMin: 30 });
    },
  };
}
