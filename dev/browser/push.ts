import { createFakePush, type FakePush, generatePushToken } from '../fakes/push';

const TOKEN_KEY = 'dev.pushToken';
const PERMISSION_KEY = 'dev.pushPermission';

/** The push fake, with a token and a permission that survive a reload as they do on iOS. */
export function createBrowserPush(): FakePush {
  const token = localStorage.getItem(TOKEN_KEY) ?? generatePushToken();
  localStorage.setItem(TOKEN_KEY, token);

  const storedStatus = localStorage.getItem(PERMISSION_KEY);
  const isAnswered = storedStatus === 'granted' || storedStatus === 'denied';
  const push = createFakePush({
    log: console.info,
    token,
    permissionStatus: isAnswered ? storedStatus : 'undetermined',
  });

  window.addEventListener('pagehide', () =>
    localStorage.setItem(PERMISSION_KEY, push.permissionStatus),
  );
  return push;
}
