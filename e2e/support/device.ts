import { expect, type JSHandle, type Page } from '@playwright/test';

import type { DeviceBridge, DeviceConditions, DeviceState } from '../../dev/browser/deviceBridge';
import type { PushMessage } from '../../src/services/types';

async function waitForDevice(page: Page): Promise<JSHandle<DeviceBridge>> {
  return (await page.waitForFunction(() => window.device)) as JSHandle<DeviceBridge>;
}

function applyConditionsInPage(conditions: DeviceConditions): void {
  window.initialDeviceConditions = { ...window.initialDeviceConditions, ...conditions };
  window.device?.applyConditions(conditions);
}

/** Applies `conditions` to the open page and to each later load. */
export async function setDeviceConditions(page: Page, conditions: DeviceConditions): Promise<void> {
  await page.addInitScript(applyConditionsInPage, conditions);
  await page.evaluate(applyConditionsInPage, conditions);
}

export async function getDeviceState(page: Page): Promise<DeviceState> {
  const device = await waitForDevice(page);
  return device.evaluate((bridge) => bridge.getState());
}

export async function setForeground(page: Page, isForeground: boolean): Promise<void> {
  const device = await waitForDevice(page);
  await device.evaluate((bridge, value) => bridge.setForeground(value), isForeground);
}

export async function receivePush(page: Page, message: PushMessage): Promise<void> {
  const device = await waitForDevice(page);
  await device.evaluate((bridge, value) => bridge.receivePush(value), message);
}

export async function tapPush(page: Page, message: PushMessage): Promise<void> {
  const device = await waitForDevice(page);
  await device.evaluate((bridge, value) => bridge.tapPush(value), message);
}

export function getStoredText(page: Page): Promise<string> {
  return page.evaluate(() => Object.entries(localStorage).join());
}

/** The app writes its cache shortly after a response, not with it. */
export async function waitUntilStored(page: Page, text: string): Promise<void> {
  await expect.poll(() => getStoredText(page)).toContain(text);
}

/** Waits until the app has opened a link, and returns the first one. */
export async function waitForOpenedUrl(page: Page): Promise<string> {
  const url = await page.waitForFunction(() => window.device?.getState().openedUrls[0]);
  return String(await url.jsonValue());
}
