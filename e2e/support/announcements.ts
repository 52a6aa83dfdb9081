import { randomUUID } from 'node:crypto';

import type { TestTeacher } from './teacher';

const HOUR_MS = 3_600_000;

/** Writes records that notify, through the Teacher API. */
export function createAnnouncer({ api, groupId, today }: TestTeacher, studentId: string) {
  return {
    async recordAbsence(date = today) {
      await api.PUT('/teacher/attendance/{date}', {
        params: { path: { date } },
        body: { records: [{ studentId, status: 'absent' }] },
      });
    },

    async postGrade(title = 'Algebra quiz') {
      await api.PUT('/teacher/grades/{gradeId}', {
        params: { path: { gradeId: randomUUID() } },
        body: { studentId, kind: 'test', title, date: today, score: 18, maxScore: 20 },
      });
    },

    async openExam(title: string) {
      await api.PUT('/teacher/exams/{examId}', {
        params: { path: { examId: randomUUID() } },
        body: {
          groupId,
          title,
          opensAt: new Date().toISOString(),
          closesAt: new Date(Date.now() + HOUR_MS).toISOString(),
          durationMin: 10,
          questions: [{ type: 'text', prompt: 'Solve x² = 9', points: 5 }],
        },
      });
    },
  };
}
