import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import type { NotificationTarget } from '../../src/api/notifications/types';
import { getDeviceState } from './device';
import { pushLogPath } from './environment';
import { waitForSuccess } from './network';

/** One line of the log that the server's development push sender writes. */
export interface SentPush {
  deviceToken: string;
  title: string;
  body: string;
  badgeCount: number;
  data: NotificationTarget;
}

export async function getSentPushes(deviceToken: string): Promise<SentPush[]> {
  // The flag creates the file if the server has sent nothing yet.
  const log = await readFile(pushLogPath, { encoding: 'utf8', flag: 'a+' });
  const pushes: SentPush[] = log
    .split('\n')
    .slice(0, -1)
    .map((line) => JSON.parse(line));
  return pushes.filter((push) => push.deviceToken === deviceToken);
}

/** Resolves to the first push of `type` that the server sends to `deviceToken`. */
export async function waitForPush(
  deviceToken: string,
  type: NotificationTarget['type'],
): Promise<SentPush> {
  const findPush = async () =>
    (await getSentPushes(deviceToken)).find(({ data }) => data.type === type);
  await expect.poll(findPush, { message: `Expected a push of type ${type}.` }).toBeDefined();
  return (await findPush()) as SentPush;
}

/** Runs `action`, waits for the device registration that it causes, and returns the push token. */
export async function registerDevice(page: Page, action: () => Promise<unknown>): Promise<string> {
  await Promise.all([waitForSuccess(page, 'PUT', '/devices'), action()]);
  return (await getDeviceState(page)).pushToken;
}
