import { tmpdir } from 'node:os';
import path from 'node:path';

export const repositoryRoot = path.resolve(__dirname, '../..');
export const serverDirectory = path.join(repositoryRoot, 'server');

/** The API listens on `E2E_PORT` and the app on the next port. Output is kept apart by port. */
export const apiPort = Number(process.env.E2E_PORT ?? 8100);
export const appPort = apiPort + 1;
export const apiUrl = `http://127.0.0.1:${apiPort}`;
export const appUrl = `http://127.0.0.1:${appPort}`;

/** The server's fake push sender appends a line of JSON to this file for each push. */
export const pushLogPath = path.join(tmpdir(), `hessa-pushes-${apiPort}.jsonl`);

/** Each run resets this database and this Redis database. */
export const serverEnvironment = {
  PUSH_LOG_PATH: pushLogPath,
  DATABASE_URL: process.env.TEST_DATABASE_URL ?? 'postgresql:///hessa_e2e',
  REDIS_URL: process.env.TEST_REDIS_URL ?? 'redis://127.0.0.1:6379/2',
};

export const captureDirectory =
  process.env.CAPTURE_DIRECTORY ?? path.join(repositoryRoot, 'captures');
