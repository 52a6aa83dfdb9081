import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import { parseISO } from 'date-fns/parseISO';

import { getMonth } from '../../src/utils/dates';
import { addChild, openChildSwitcher, signInAsParent } from './signIn';
import { createTeacher, generatePhone, type TestStudent, type TestTeacher } from './teacher';

export interface Enrolment {
  teacher: TestTeacher;
  student: TestStudent;
}

const CHILD_NAMES = ['Omar Hassan', 'Laila Hassan', 'Youssef Hassan'];

/** Every child attends every subject today. Physics starts before Maths ends. */
const SUBJECTS = [
  { subject: 'Physics', startTime: '18:00', endTime: '19:30', currency: 'EGP', amount: '150.00' },
  { subject: 'Maths', startTime: '17:00', endTime: '18:30', currency: 'EGP', amount: '200.00' },
  { subject: 'Quran', startTime: '14:00', endTime: '15:00', currency: 'SAR', amount: '30.00' },
  // A negative charge is a discount, which leaves these enrolments in credit.
  { subject: 'English', startTime: '10:00', endTime: '11:00', currency: 'EGP', amount: '-50.00' },
];

/** Creates 3 children with 4 teachers each, under one parent phone. */
export async function createLargeFamily(): Promise<Enrolment[]> {
  const parentPhone = generatePhone();
  const enrolmentsBySubject = await Promise.all(
    SUBJECTS.map(async ({ subject, currency, amount, ...times }) => {
      const teacher = await createTeacher({ subject });
      await teacher.api.PATCH('/teacher/profile', { body: { currency } });
      await teacher.api.PUT('/teacher/slots/{slotId}', {
        params: { path: { slotId: randomUUID() } },
        body: { groupId: teacher.groupId, weekday: parseISO(teacher.today).getDay(), ...times },
      });
      return Promise.all(
        CHILD_NAMES.map(async (fullName) => {
          const student = await teacher.createStudent({ fullName, parentPhone });
          await createCharge(teacher, student.id, amount);
          return { teacher, student };
        }),
      );
    }),
  );
  return enrolmentsBySubject.flat();
}

export async function signInAndOpenOverview(page: Page, [first, ...others]: Enrolment[]) {
  if (!first) throw new Error('Expected at least one enrolment.');
  await signInAsParent(page, first.student);
  await addChild(page, ...others.map(({ student }) => student.code));
  const sheet = await openChildSwitcher(page);
  await sheet.getByTestId('family-option').click();
  await expect(sheet).toBeHidden();
}

function createCharge({ api, today }: TestTeacher, studentId: string, amount: string) {
  return api.PUT('/teacher/charges/{chargeId}', {
    params: { path: { chargeId: randomUUID() } },
    body: { studentId, amount, period: getMonth(today), description: 'Classes' },
  });
}
