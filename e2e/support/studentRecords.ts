import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/api/types';
import { getMonth, shiftMonth } from '../../src/utils/dates';
import type { TestTeacher } from './teacher';

type RecordBody<Name extends keyof Schemas> = Omit<Schemas[Name], 'studentId'>;

export type RecordWriter = ReturnType<typeof createRecordWriter>;

/** Writes one student's records through the Teacher API. */
export function createRecordWriter({ api, today }: TestTeacher, studentId: string) {
  return {
    currentMonth: getMonth(today),
    lastMonth: shiftMonth(getMonth(today), -1),

    /** Notifies the student and the parent. */
    async recordAbsence(date = today) {
      await api.PUT('/teacher/attendance/{date}', {
        params: { path: { date } },
        body: { records: [{ studentId, status: 'absent' }] },
      });
    },

    /** Notifies the student and the parent. */
    async postGrade(title = 'Algebra quiz', date = today) {
      await api.PUT('/teacher/grades/{gradeId}', {
        params: { path: { gradeId: randomUUID() } },
        body: { studentId, kind: 'test', title, date, score: 18, maxScore: 20 },
      });
    },

    async addAttendance(date: string, record: RecordBody<'AttendanceRecordRequest'>) {
      await api.PUT('/teacher/attendance/{date}', {
        params: { path: { date } },
        body: { records: [{ ...record, studentId }], notify: false },
      });
    },

    async addGrades(grades: RecordBody<'GradeRequest'>[]) {
      const records = grades.map((grade) => ({ ...grade, studentId, id: randomUUID() }));
      await api.PUT('/teacher/grades', { body: { records, notify: false } });
    },

    async addCharge(charge: RecordBody<'ChargeRequest'>) {
      await api.PUT('/teacher/charges/{chargeId}', {
        params: { path: { chargeId: randomUUID() } },
        body: { ...charge, studentId },
      });
    },

    async addPayment(payment: RecordBody<'PaymentRequest'>, { isVoid = false } = {}) {
      const params = { path: { paymentId: randomUUID() } };
      await api.PUT('/teacher/payments/{paymentId}', { params, body: { ...payment, studentId } });
      if (isVoid) await api.DELETE('/teacher/payments/{paymentId}', { params });
    },
  };
}

/** Fills last month with 8 present, 1 late and 3 absent. */
export async function addLastMonthAttendance(records: RecordWriter) {
  const daysByStatus = { present: [2, 5, 9, 12, 14, 19, 21, 28], late: [26], absent: [7, 16, 23] };
  for (const status of ['present', 'late', 'absent'] as const) {
    for (const day of daysByStatus[status]) {
      const date = `${records.lastMonth}-${String(day).padStart(2, '0')}`;
      const minutesLate = status === 'late' ? 12 : null;
      await records.addAttendance(date, { status, minutesLate, recordedAt: `${date}T14:56:00Z` });
    }
  }
}

/** Charges 500.00 this month, and pays 300.00 of it with receipt 1042. */
export async function addPartlyPaidFees(records: RecordWriter) {
  const period = records.currentMonth;
  await records.addCharge({ period, amount: '450.00', description: 'Monthly classes' });
  await records.addCharge({ period, amount: '50.00', description: 'Revision booklet' });
  await records.addPayment({ period, amount: '300.00', method: 'cash', receiptNo: '1042' });
}
