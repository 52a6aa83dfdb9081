/** Prepares the dev database, then runs the API, the background jobs and Expo until Ctrl-C. */
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { concurrently } from 'concurrently';

import { DEV_API_PORT } from '../dev/apiUrl';
import logins from '../dev/logins.json';

const EXPO_PORT = 8081;

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

async function checkPort(port: number, serviceName: string): Promise<void> {
  // macOS lets a wildcard listener share its port with one on a single address, so both are tried.
  for (const host of ['127.0.0.1', undefined]) {
    const server = createServer().listen({ port, host });
    await once(server, 'listening').catch(() =>
      exitWithError(
        `Port ${port} is in use, and ${serviceName} needs it. "lsof -i :${port}" names the process to stop.`,
      ),
    );
    await once(server.close(), 'close');
  }
}

function checkServerPackages(): void {
  const { error, status } = spawnSync('poetry', ['run', 'gunicorn', '--version'], {
    cwd: 'server',
  });
  if (error) exitWithError(`Cannot run "poetry" (${error.message}). Install Poetry first.`);
  if (status !== 0)
    exitWithError(`The server's packages are missing. Run "poetry -C server install".`);
}

/** dev.prepare itself reports an unreachable PostgreSQL or Redis. */
function prepareDatabase(): void {
  const { status } = spawnSync('poetry', ['run', 'python', '-m', 'dev.prepare'], {
    cwd: 'server',
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);
}

function printLogins(): void {
  console.log('\nA parent signs in with the phone and a code; a student with a code alone.');
  for (const { phone, codes, description } of Object.values(logins.parents)) {
    console.log(`  ${phone}  ${codes.join(' ').padEnd(22)}${description}`);
  }
  console.log(`\nBrowser preview: http://localhost:${EXPO_PORT}\n`);
}

function startProcesses(): void {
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
}

async function startDevelopment(): Promise<void> {
  await checkPort(DEV_API_PORT, 'the API');
  await checkPort(EXPO_PORT, 'Expo');
  checkServerPackages();
  prepareDatabase();
  printLogins();
  startProcesses();
}

void startDevelopment();
