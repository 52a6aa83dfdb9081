export const DEV_API_PORT = 8000;

/** The Playwright configuration stores its own server's address under this key. */
export const API_URL_STORAGE_KEY = 'preview.apiUrl';

/** The dev API runs on the machine that serves the bundle. */
export function getDevApiUrl(bundleHostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${bundleHostname}:${DEV_API_PORT}`;
}
