import type { LayoutDirection, PushPermissionStatus, Services } from '../../src/services/types';
import {
  createFakeBrightness,
  createFakeDialogs,
  createFakeHaptics,
  createFakeKeepAwake,
  type FakeBrightness,
  type FakeDialogs,
  type FakeHaptics,
  type FakeKeepAwake,
} from './feedback';
import {
  createFakePhotoLibrary,
  createFakeShareSheet,
  createFakeTemporaryFiles,
  createFakeViewCapture,
  type FakePhotoLibrary,
  type FakeShareSheet,
  type FakeTemporaryFiles,
} from './images';
import { createFakeLinks, type FakeLinks } from './links';
import { createFakePush, type FakePush } from './push';
import {
  createFakeStorage,
  createFakeStudentPhotoStore,
  type FakeStorage,
  type FakeStudentPhotoStore,
} from './storage';
import {
  createFakeAppLifecycle,
  createFakeClock,
  createFakeIdGenerator,
  createFakeLocale,
  createFakeNetworkStatus,
  type FakeAppLifecycle,
  type FakeClock,
  type FakeLocale,
  type FakeNetworkStatus,
} from './system';

export interface FakeServices extends Services {
  appLifecycle: FakeAppLifecycle;
  brightness: FakeBrightness;
  clock: FakeClock;
  dialogs: FakeDialogs;
  haptics: FakeHaptics;
  keepAwake: FakeKeepAwake;
  links: FakeLinks;
  locale: FakeLocale;
  network: FakeNetworkStatus;
  photoLibrary: FakePhotoLibrary;
  push: FakePush;
  secureStorage: FakeStorage;
  shareSheet: FakeShareSheet;
  storage: FakeStorage;
  studentPhotos: FakeStudentPhotoStore;
  temporaryFiles: FakeTemporaryFiles;
}

/** Conditions of the device. A whole service, such as an earlier `storage`, replaces the default. */
export interface FakeServiceOptions extends Partial<FakeServices> {
  confirmsDialogs?: boolean;
  deviceLanguage?: string;
  grantsPushPermission?: boolean;
  isOnline?: boolean;
  isPhotoPermissionGranted?: boolean;
  isWhatsAppInstalled?: boolean;
  layoutDirection?: LayoutDirection;
  pushPermission?: PushPermissionStatus;
}

/** Builds in-memory services that record each call. */
export function createFakeServices({
  confirmsDialogs = true,
  deviceLanguage = 'en',
  grantsPushPermission = true,
  isOnline = true,
  isPhotoPermissionGranted = true,
  isWhatsAppInstalled = true,
  layoutDirection = 'ltr',
  pushPermission = 'granted',
  temporaryFiles = createFakeTemporaryFiles(),
  ...overrides
}: FakeServiceOptions = {}): FakeServices {
  return {
    appLifecycle: createFakeAppLifecycle(),
    brightness: createFakeBrightness(),
    clock: createFakeClock(),
    dialogs: createFakeDialogs(confirmsDialogs),
    haptics: createFakeHaptics(),
    ids: createFakeIdGenerator(),
    keepAwake: createFakeKeepAwake(),
    links: createFakeLinks(isWhatsAppInstalled),
    locale: createFakeLocale(deviceLanguage, layoutDirection),
    network: createFakeNetworkStatus(isOnline),
    photoLibrary: createFakePhotoLibrary(isPhotoPermissionGranted),
    push: createFakePush({
      permissionStatus: pushPermission,
      grantsPermission: grantsPushPermission,
    }),
    secureStorage: createFakeStorage(),
    shareSheet: createFakeShareSheet(),
    storage: createFakeStorage(),
    studentPhotos: createFakeStudentPhotoStore(),
    temporaryFiles,
    viewCapture: createFakeViewCapture(temporaryFiles),
    ...overrides,
  };
}
