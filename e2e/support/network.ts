import { expect, type Page, type WebSocketRoute } from '@playwright/test';
import { addMinutes } from 'date-fns/addMinutes';

import { apiUrl } from './environment';

/** For a wait that starts before the steps that it awaits. The test's own timeout still applies. */
export const NO_TIMEOUT = { timeout: 0 };

export function waitForSuccess(page: Page, method: string, path: string) {
  return page.waitForResponse(
    (response) =>
      response.ok() && response.request().method() === method && response.url() === apiUrl + path,
    NO_TIMEOUT,
  );
}

/** Resolves once the server has accepted the socket, and so has joined it to its rooms. */
export function waitForSocket(page: Page): Promise<void> {
  return new Promise((resolve) => {
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => {
        // "40" is Socket.IO's CONNECT packet.
        if (String(payload).startsWith('40')) resolve();
      }),
    );
  });
}

/** From the next page load, routes the app's socket through a proxy that the test can take down. */
export async function interceptSocket(page: Page) {
  const openRoutes: WebSocketRoute[] = [];
  let isAvailable = true;
  await page.routeWebSocket(/socket\.io/, (route) => {
    if (!isAvailable) return route.close();
    route.connectToServer();
    openRoutes.push(route);
  });
  return {
    async setAvailable(value: boolean) {
      isAvailable = value;
      if (!value) await Promise.all(openRoutes.splice(0).map((route) => route.close()));
    },
  };
}

/** Unlike `setOffline`, this still lets the page load. Resolves to a function that undoes it. */
export async function blockApi(page: Page) {
  const socket = await interceptSocket(page);
  await socket.setAvailable(false);
  await page.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected'));
  return async () => {
    await page.unroute(`${apiUrl}/**`);
    await socket.setAvailable(true);
  };
}

/** Ends the app's process and launches it offline. Resolves to a function that reconnects. */
export async function relaunchOffline(page: Page, { minutesClosed = 0 } = {}) {
  const unblockApi = await blockApi(page);
  await page.goto('about:blank');
  await page.clock.setSystemTime(addMinutes(Date.now(), minutesClosed));
  await page.context().setOffline(false);
  await page.goto('/');
  await expect(page.getByTestId('home-screen')).toBeVisible();
  await page.context().setOffline(true);

  return async () => {
    await unblockApi();
    await page.context().setOffline(false);
  };
}
