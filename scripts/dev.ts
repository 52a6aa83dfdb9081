/** Prepares the dev database, then runs the API, the background jobs and Expo until Ctrl-C. */
import { spawnSync } from 'node:child_process';

import { concurrently } from 'concurrently';

import { DEV_API_PORT } from '../dev/apiUrl';
import logins from '../dev/logins.json';

const EXPO_PORT = 8081;

function prepareDatabase(): void {
  const { error, status } = spawnSync('poetry', ['run', 'python', '-m', 'dev.prepare'], {
    cwd: 'server',
    stdio: 'inherit',
  });
  if (error) console.error(`Cannot run "poetry" (${error.message}). Install Poetry first.`);
  if (status !== 0) process.exit(status ?? 1);
}

function printLogins(): void {
  console.log('\nA parent signs in with the phone and a code; a student with a code alone.');
  for (const { phone, codes, description } of Object.values(logins.parents)) {
    console.log(`  ${phone}  ${codes.join(' ').padEnd(22)}${description}`);
  }
  console.log(`\nBrowser preview: http://localhost:${EXPO_PORT}\n`);
}

prepareDatabase();
printLogins();

const { result } = concurrently(
  [
    { command: `expo start dev --port ${EXPO_PORT}` },
    { command: `poetry run gunicorn dev.wsgi:app --bind 0.0.0.0:${DEV_API_PORT}`, cwd: 'server' },
    { command: 'poetry run celery --quiet -A dev.worker worker --pool threads', cwd: 'server' },
    { command: 'poetry run celery --quiet -A dev.worker beat', cwd: 'server' },
  ],
  // Raw mode gives Expo the terminal, which its QR code and keyboard commands need.
  { raw: true, killOthersOn: ['failure', 'success'] },
);
result.catch(() => (process.exitCode = 1));
