import type { Page } from '@playwright/test';

export const unavailableResponse = { status: 503, json: { code: 'unavailable' } };

/** Leaves requests to `urlPattern` pending. The returned function fails them, and later ones. */
export async function holdRequests(page: Page, urlPattern: string): Promise<() => void> {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(urlPattern, async (route) => {
    await failure;
    await route.fulfill(unavailableResponse);
  });
  return failRequests;
}
