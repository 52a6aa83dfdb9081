import type { PushMessage, PushPermissionStatus, PushService } from '../../src/services/types';

const TOKEN_LENGTH = 64;

type PushListener = (message: PushMessage) => void;

export interface FakePush extends PushService {
  token: string;
  permissionStatus: PushPermissionStatus;
  /** The user's answer to the permission prompt. */
  grantsPermission: boolean;
  isRegistered: boolean;
  badgeCount: number;
  receive(message: PushMessage): void;
  /** With no listener yet, the tap waits for the first one, as it does at a cold start. */
  tap(message: PushMessage): void;
}

interface FakePushOptions {
  log?: (line: string) => void;
  token?: string;
  permissionStatus?: PushPermissionStatus;
  grantsPermission?: boolean;
}

/** Generates a token of the APNs form: 64 hexadecimal digits. */
export function generatePushToken(): string {
  const generateDigit = (): string => Math.floor(Math.random() * 16).toString(16);
  return Array.from({ length: TOKEN_LENGTH }, generateDigit).join('');
}

export function createFakePush({
  log,
  token = generatePushToken(),
  permissionStatus = 'undetermined',
  grantsPermission = true,
}: FakePushOptions = {}): FakePush {
  const receiveListeners = new Set<PushListener>();
  const tapListeners = new Set<PushListener>();
  let launchMessage: PushMessage | null = null;

  const push: FakePush = {
    token,
    permissionStatus,
    grantsPermission,
    isRegistered: false,
    badgeCount: 0,

    async register() {
      if (push.permissionStatus === 'undetermined') {
        push.permissionStatus = push.grantsPermission ? 'granted' : 'denied';
      }
      push.isRegistered = push.permissionStatus === 'granted';
      log?.(`Push registration: permission ${push.permissionStatus}`);
      return push.isRegistered ? push.token : null;
    },
    async unregister() {
      push.isRegistered = false;
      push.badgeCount = 0;
      launchMessage = null;
      log?.('Push unregistered');
    },
    onReceive(listener) {
      receiveListeners.add(listener);
      return () => void receiveListeners.delete(listener);
    },
    onTap(listener) {
      tapListeners.add(listener);
      if (launchMessage) push.tap(launchMessage);
      return () => void tapListeners.delete(listener);
    },
    getPermissionStatus: async () => push.permissionStatus,
    async setBadgeCount(count) {
      push.badgeCount = count;
    },

    receive(message) {
      log?.(`Push received: ${message.title}`);
      receiveListeners.forEach((listener) => listener(message));
    },
    tap(message) {
      launchMessage = tapListeners.size === 0 ? message : null;
      tapListeners.forEach((listener) => listener(message));
    },
  };
  return push;
}
