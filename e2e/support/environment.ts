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

/** Returns `TEST_<variableName>`. Each run erases that database, so it must not be the dev one. */
function getTestUrl(variableName: string, defaultUrl: string, defaultDevUrl: string): string {
  const testUrl = process.env[`TEST_${variableName}`] ?? defaultUrl;
  const devUrls = [defaultDevUrl, process.env[variableName] ?? defaultDevUrl];
  if (devUrls.map(getDatabaseName).includes(getDatabaseName(testUrl))) {
    console.error(`TEST_${variableName} names the dev database. Tests erase it, so name another.`);
    process.exit(1);
  }
  return testUrl;
}

/** A Redis URL without a path selects database 0. */
function getDatabaseName(url: string): string {
  return new URL(url).pathname.slice(1) || '0';
}

export const serverEnvironment = {
  PUSH_LOG_PATH: pushLogPath,
  DATABASE_URL: getTestUrl('DATABASE_URL', 'postgresql:///hessa_e2e', 'postgresql:///hessa_dev'),
  REDIS_URL: getTestUrl('REDIS_URL', 'redis://127.0.0.1:6379/2', 'redis://127.0.0.1:6379/0'),
};

export const captureDirectory =
  process.env.CAPTURE_DIRECTORY ?? path.join(repositoryRoot, 'captures');
