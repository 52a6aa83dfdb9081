import { execFile } from 'node:child_process';
import { randomInt, randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { createTeacherClient, getData, type TeacherClient } from '../../dev/teacherClient';
import type { Schemas } from '../../src/api/types';
import { getZonedDateTime } from '../../src/utils/dates';
import { apiUrl, serverDirectory, serverEnvironment } from './environment';

export const CAIRO = 'Africa/Cairo';

type StudentRequest = Schemas['StudentRequest'];
export type TestStudent = Schemas['StudentResponse'];

export interface TestTeacher {
  api: TeacherClient;
  groupId: string;
  timeZone: string;
  today: string;
  createStudent(overrides?: Partial<StudentRequest>): Promise<TestStudent>;
}

interface TeacherProfile {
  name?: string;
  subject?: string;
  /** Also the WhatsApp number. Null for a teacher without one. */
  phone?: string | null;
  timeZone?: string;
}

/** A phone that no other test uses, so that no lockout or linked student is shared. */
export function generatePhone(): string {
  return `+2010${randomInt(10_000_000, 100_000_000)}`;
}

/** Cairo, except in its last hour: "today" must not change while a test runs. */
function getDefaultTimeZone(): string {
  return getZonedDateTime(Date.now(), CAIRO).time < '23:00' ? CAIRO : 'Atlantic/Reykjavik';
}

/** Creates a teacher with one group. */
export async function createTeacher(profile: TeacherProfile = {}): Promise<TestTeacher> {
  const timeZone = profile.timeZone ?? getDefaultTimeZone();
  const api = createTeacherClient(apiUrl, await createApiKey(profile, timeZone));
  const groupId = randomUUID();
  await api.PUT('/teacher/groups/{groupId}', {
    params: { path: { groupId } },
    body: { name: 'Group A' },
  });

  return {
    api,
    groupId,
    timeZone,
    today: getZonedDateTime(Date.now(), timeZone).date,
    createStudent: (overrides) =>
      getData(
        api.PUT('/teacher/students/{studentId}', {
          params: { path: { studentId: randomUUID() } },
          body: { fullName: 'Omar Hassan', parentPhone: generatePhone(), groupId, ...overrides },
        }),
      ),
  };
}

async function createApiKey(
  { name = 'Mr Ahmed Samir', subject = 'Maths', phone = '+201225550142' }: TeacherProfile,
  timeZone: string,
): Promise<string> {
  const options = ['--name', name, '--subject', subject, '--time-zone', timeZone];
  if (phone) options.push('--phone', phone, '--whatsapp', phone);
  const { stdout } = await promisify(execFile)(
    'poetry',
    ['run', 'flask', '-A', 'dev.wsgi', 'teachers', 'create', ...options],
    { cwd: serverDirectory, env: { ...process.env, ...serverEnvironment } },
  );
  const apiKey = /API key.*: (\S+)/.exec(stdout)?.[1];
  if (!apiKey) throw new Error(`"flask teachers create" printed no API key: ${stdout}`);
  return apiKey;
}
