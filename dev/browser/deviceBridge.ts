import type { PushMessage, PushPermissionStatus } from '../../src/services/types';
import type { CapturedImage } from './images';

export interface DeviceConditions {
  isWhatsAppInstalled?: boolean;
  isPhotoPermissionGranted?: boolean;
  pushPermission?: PushPermissionStatus;
  grantsPushPermission?: boolean;
}

export interface DeviceState {
  openedUrls: string[];
  sharedImages: CapturedImage[];
  savedImages: CapturedImage[];
  isBrightnessRaised: boolean;
  isKeptAwake: boolean;
  isPushRegistered: boolean;
  pushToken: string;
  badgeCount: number;
  storedPhotoCount: number;
}

/** Lets Playwright, or a developer in the browser console, act as the device. */
export interface DeviceBridge {
  applyConditions(conditions: DeviceConditions): void;
  getState(): DeviceState;
  setForeground(isForeground: boolean): void;
  receivePush(message: PushMessage): void;
  tapPush(message: PushMessage): void;
}

declare global {
  interface Window {
    /** Read once, before the app renders. */
    initialDeviceConditions?: DeviceConditions;
    device?: DeviceBridge;
  }
}
