import { expect, type Page } from '@playwright/test';

import type { Schemas } from '../../src/api/types';
import { apiUrl } from './environment';
import { createScheduleWriter } from './schedule';
import { openChildSwitcher, signInAsParent } from './signIn';
import { createRecordWriter } from './studentRecords';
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
      await createScheduleWriter(teacher).addWeeklyClass(teacher.today, times);
      return Promise.all(
        CHILD_NAMES.map(async (fullName) => {
          const student = await teacher.createStudent({ fullName, parentPhone });
          const records = createRecordWriter(teacher, student.id);
          await records.addCharge({ period: records.currentMonth, amount, description: 'Classes' });
          return { teacher, student };
        }),
      );
    }),
  );
  return enrolmentsBySubject.flat();
}

/** Links `students` to the next session before the app receives it, which spares 11 forms. */
async function linkAtNextLogin(page: Page, students: TestStudent[]) {
  await page.route(`${apiUrl}/auth/login`, async (route) => {
    const response = await route.fetch();
    const session: Schemas['SessionResponse'] = await response.json();
    for (const { id, code } of students) {
      await page.request.post(`${apiUrl}/auth/children`, {
        headers: { Authorization: `Bearer ${session.token}` },
        data: { code },
        failOnStatusCode: true,
      });
      session.studentIds.push(id);
    }
    await route.fulfill({ response, json: session });
  });
}

/** Signs in with every enrolment linked and the first selected, then opens the family overview. */
export async function signInAndOpenOverview(page: Page, [first, ...others]: Enrolment[]) {
  if (!first) throw new Error('Expected at least one enrolment.');
  await linkAtNextLogin(
    page,
    others.map(({ student }) => student),
  );
  await signInAsParent(page, first.student);
  await openOverview(page);
}

export async function openOverview(page: Page) {
  const sheet = await openChildSwitcher(page);
  await sheet.getByTestId('family-option').click();
  await expect(sheet).toBeHidden();
}
