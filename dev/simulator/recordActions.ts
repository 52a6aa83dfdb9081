import { randomUUID } from 'node:crypto';

import { getMonth } from '../../src/utils/dates';
import { getData } from '../teacherClient';
import { type Action, type ActionContext, parseChoice, parseNumber } from './action';

export const recordAttendance: Action = {
  parameters: ['present|late|absent', 'minutesLate'],
  description: "Record or correct today's attendance",
  async run({ api, student, now }, statusText = 'present', minutesText = '10') {
    const status = parseChoice('status', statusText, ['present', 'late', 'absent']);
    const minutesLate = status === 'late' ? parseNumber('minutesLate', minutesText) : null;
    await api.PUT('/teacher/attendance/{date}', {
      params: { path: { date: now.date } },
      body: { records: [{ studentId: student.id, status, minutesLate }] },
    });
    return `Recorded as ${status} on ${now.date}.`;
  },
};

export const checkIn: Action = {
  parameters: [],
  description: "Scan the student's card",
  async run({ api, student }) {
    const record = await getData(
      api.POST('/teacher/check-ins', { body: { attendanceCode: student.attendanceCode } }),
    );
    return `Scanned the card. The record of ${record.date} is ${record.status}.`;
  },
};

export const postGrade: Action = {
  parameters: ['score', 'maxScore', 'title'],
  description: 'Post a test grade, by default 17 of 20',
  async run({ api, student, now }, score = '17', maxScore = '20', title = 'Pop quiz') {
    await api.PUT('/teacher/grades/{gradeId}', {
      params: { path: { gradeId: randomUUID() } },
      body: {
        studentId: student.id,
        kind: 'test',
        title,
        date: now.date,
        score: parseNumber('score', score),
        maxScore: parseNumber('maxScore', maxScore),
      },
    });
    return `Posted ${score} / ${maxScore} for "${title}".`;
  },
};

export const recordPayment: Action = {
  parameters: ['amount'],
  description: 'Record a cash payment for this month, by default 100.00',
  async run({ api, student, now }, amount = '100.00') {
    const payment = await getData(
      api.PUT('/teacher/payments/{paymentId}', {
        params: { path: { paymentId: randomUUID() } },
        body: { studentId: student.id, period: getMonth(now.date), amount, method: 'cash' },
      }),
    );
    return `Recorded ${payment.amount} with receipt ${payment.receiptNo}.`;
  },
};

async function setActive({ api, student }: ActionContext, isActive: boolean): Promise<string> {
  const { id: studentId, fullName, parentPhone, groupId } = student;
  await api.PUT('/teacher/students/{studentId}', {
    params: { path: { studentId } },
    body: { fullName, parentPhone, groupId, isActive },
  });
  return `The code is now ${isActive ? 'active' : 'inactive'}.`;
}

export const deactivateStudent: Action = {
  parameters: [],
  description: "Deactivate the student's code",
  run: (context) => setActive(context, false),
};

export const activateStudent: Action = {
  parameters: [],
  description: 'Undo deactivate',
  run: (context) => setActive(context, true),
};
