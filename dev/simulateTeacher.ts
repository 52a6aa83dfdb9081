/** Acts as a seeded teacher through the Teacher API, so that a running app shows the change. */
import { parseArgs } from 'node:util';

import { getZonedDateTime } from '../src/utils/dates';
import { getDevApiUrl } from './apiUrl';
import logins from './logins.json';
import type { Action, ActionContext } from './simulator/action';
import { markAnswers, openExam } from './simulator/examActions';
import {
  activateStudent,
  checkIn,
  deactivateStudent,
  postGrade,
  recordAttendance,
  recordPayment,
} from './simulator/recordActions';
import { cancelClass } from './simulator/scheduleActions';
import { createTeacherClient, getData, listAllPages } from './teacherClient';

const DEFAULT_CODE = logins.students.omarMaths.code;
const DEFAULT_API_URL = getDevApiUrl('127.0.0.1');

const ACTIONS = new Map<string, Action>([
  ['attendance', recordAttendance],
  ['check-in', checkIn],
  ['grade', postGrade],
  ['payment', recordPayment],
  ['cancel-class', cancelClass],
  ['open-exam', openExam],
  ['mark-answers', markAnswers],
  ['deactivate', deactivateStudent],
  ['activate', activateStudent],
]);

function formatUsage(): string {
  const actionLines = [...ACTIONS].map(([name, { parameters, description }]) => {
    const signature = [name, ...parameters.map((parameter) => `[${parameter}]`)].join(' ');
    return `  ${signature.padEnd(48)}${description}`;
  });
  return [
    'Usage: npm run simulate:teacher -- <action> [--code <student code>] [--url <API address>]',
    '',
    ...actionLines,
    '',
    `--code is a student's code from dev/logins.json. Default: ${DEFAULT_CODE}`,
    `--url is the server's address. Default: ${DEFAULT_API_URL}`,
  ].join('\n');
}

async function loadContext(apiUrl: string, code: string): Promise<ActionContext> {
  const login = Object.values(logins.students).find((student) => student.code === code);
  const teacher = logins.teachers.find(({ alias }) => alias === login?.teacher);
  if (!teacher) throw new Error(`No student in dev/logins.json has the code ${code}.`);

  const api = createTeacherClient(apiUrl, teacher.apiKey);
  const { timeZone } = await getData(api.GET('/teacher/profile'));
  const students = await listAllPages((cursor) =>
    api.GET('/teacher/students', { params: { query: { cursor } } }),
  );
  const student = students.find((candidate) => candidate.code === code);
  if (!student) throw new Error(`${teacher.name} no longer has a student with the code ${code}.`);
  return { api, student, now: getZonedDateTime(Date.now(), timeZone) };
}

async function simulateTeacher(): Promise<string> {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      code: { type: 'string', default: DEFAULT_CODE },
      url: { type: 'string', default: DEFAULT_API_URL },
      help: { type: 'boolean', short: 'h' },
    },
  });
  const [actionName, ...values] = positionals;
  if (options.help || !actionName) return formatUsage();

  const action = ACTIONS.get(actionName);
  if (!action) throw new Error(`Unknown action "${actionName}".\n\n${formatUsage()}`);
  if (values.length > action.parameters.length) {
    throw new Error(`Too many values for ${actionName}. Quote any text that has spaces.`);
  }
  const context = await loadContext(options.url, options.code.toUpperCase());
  return `${context.student.fullName}: ${await action.run(context, ...values)}`;
}

simulateTeacher().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
