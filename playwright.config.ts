import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { API_URL_STORAGE_KEY } from './dev/apiUrl';
import { findChromium } from './e2e/support/chromium';
import {
  apiPort,
  apiUrl,
  appPort,
  appUrl,
  repositoryRoot,
  serverDirectory,
  serverEnvironment,
} from './e2e/support/environment';

const buildDirectory = path.join(repositoryRoot, `dev/dist/${appPort}`);
const buildCommand = `npx expo export --platform web --no-minify --output-dir "${buildDirectory}"`;
const serveCommand = `npx expo serve "${buildDirectory}" --port ${appPort}`;
const reuseExistingServer = Boolean(process.env.E2E_REUSE_SERVERS);

export default defineConfig({
  testDir: path.join(repositoryRoot, 'e2e'),
  testMatch: '*.spec.ts',
  outputDir: path.join(repositoryRoot, `test-results/${apiPort}`),
  fullyParallel: true,
  workers: Number(process.env.E2E_WORKERS ?? 2),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // These limits only end a failing test, so they allow for a slow machine.
  timeout: 180_000,
  expect: { timeout: 30_000, toPass: { timeout: 30_000 } },
  use: {
    baseURL: appUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Africa/Cairo',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
    storageState: {
      cookies: [],
      origins: [
        {
          origin: appUrl,
          localStorage: [
            { name: API_URL_STORAGE_KEY, value: apiUrl },
            // Otherwise the permission sheet covers Home after each sign-in.
            { name: 'dev.pushPermission', value: 'granted' },
          ],
        },
      ],
    },
  },
  webServer: [
    {
      name: 'API',
      command: `poetry run python -m dev.prepare --reset && poetry run gunicorn dev.wsgi:app --bind 127.0.0.1:${apiPort} --log-level warning`,
      url: `${apiUrl}/health/ready`,
      cwd: serverDirectory,
      env: serverEnvironment,
      reuseExistingServer,
      timeout: 240_000,
    },
    ...['worker --pool threads', 'beat'].map((subcommand) => ({
      name: 'Celery',
      command: `poetry run celery --quiet -A dev.worker ${subcommand} --loglevel error`,
      cwd: serverDirectory,
      env: serverEnvironment,
    })),
    {
      name: 'App',
      command: process.env.E2E_SKIP_BUILD ? serveCommand : `${buildCommand} && ${serveCommand}`,
      url: appUrl,
      cwd: path.join(repositoryRoot, 'dev'),
      env: { EXPO_OFFLINE: '1' },
      reuseExistingServer,
      timeout: 600_000,
    },
  ],
});
