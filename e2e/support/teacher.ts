import { execFile } from 'node:child_process';
import { randomInt, randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '../../src/generated/api';
import { getZonedDateTime } from '../../src/utils/dates';
import { apiUrl, serverDirectory, serverEnvironment } from './environment';

const TIME_ZONE = 'Africa/Cairo';

type StudentRequest = components['schemas']['StudentRequest'];
export type TestStudent = components['schemas']['StudentResponse'];

export interface TestTeacher {
  /** Throws unless the response has a 2xx status. */
  api: Client<paths>;
  groupId: string;
  today: string;
  createStudent(overrides?: Partial<StudentRequest>): Promise<TestStudent>;
}

interface TeacherProfile {
  name?: string;
  subject?: string;
  /** Also the WhatsApp number. Null for a teacher without one. */
  phone?: string | null;
}

/** A phone that no other test uses, so that no lockout or linked student is shared. */
export function generatePhone(): string {
  return `+2010${randomInt(10_000_000, 100_000_000)}`;
}

/** Creates a teacher with one group. */
export async function createTeacher(profile: TeacherProfile = {}): Promise<TestTeacher> {
  const api = createTeacherClient(await createApiKey(profile));
  const groupId = randomUUID();
  await api.PUT('/teacher/groups/{groupId}', {
    params: { path: { groupId } },
    body: { name: 'Group A' },
  });

  return {
    api,
    groupId,
    today: getZonedDateTime(Date.now(), TIME_ZONE).date,
    async createStudent(overrides) {
      const { data } = await api.PUT('/teacher/students/{studentId}', {
        params: { path: { studentId: randomUUID() } },
        body: { fullName: 'Omar Hassan', parentPhone: generatePhone(), groupId, ...overrides },
      });
      if (!data) throw new Error('PUT /teacher/students returned no body.');
      return data;
    },
  };
}

export function createTeacherClient(apiKey: string): Client<paths> {
  const api = createClient<paths>({
    baseUrl: apiUrl,
    headers: { Authorization: `Bearer ${apiKey}` },
  });
  api.use({
    async onResponse({ request, response }) {
      if (response.ok) return;
      throw new Error(
        `${request.method} ${request.url} returned ${response.status}: ${await response.text()}`,
      );
    },
  });
  return api;
}

async function createApiKey({
  name = 'Mr Ahmed Samir',
  subject = 'Maths',
  phone = '+201225550142',
}: TeacherProfile): Promise<string> {
  const options = ['--name', name, '--subject', subject, '--time-zone', TIME_ZONE];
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
