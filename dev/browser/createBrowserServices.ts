import { clock } from '../../src/services/clock';
import { ids } from '../../src/services/ids';
import { storage } from '../../src/services/storage';
import type { Services } from '../../src/services/types';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createFakeLinks } from '../fakes/links';
import type { DeviceBridge } from './deviceBridge';
import { createBrowserDialogs } from './dialogs';
import { type BrowserViewCapture, createBrowserViewCapture, downloadImage } from './images';
import { createBrowserLocale } from './locale';
import { createBrowserPush } from './push';
import {
  browserSecureStorage,
  createBrowserStudentPhotoStore,
  getStoredPhotoKeys,
} from './storage';

function createDeviceBridge(fakes: FakeServices, viewCapture: BrowserViewCapture): DeviceBridge {
  const { links, photoLibrary, push } = fakes;
  return {
    applyConditions(conditions) {
      links.hasWhatsApp = conditions.isWhatsAppInstalled ?? links.hasWhatsApp;
      photoLibrary.isPermissionGranted =
        conditions.isPhotoPermissionGranted ?? photoLibrary.isPermissionGranted;
      push.permissionStatus = conditions.pushPermission ?? push.permissionStatus;
      push.grantsPermission = conditions.grantsPushPermission ?? push.grantsPermission;
    },
    getState: () => ({
      openedUrls: links.openedUrls,
      sharedImages: fakes.shareSheet.sharedUris.map(viewCapture.getImage),
      savedImages: photoLibrary.savedUris.map(viewCapture.getImage),
      isBrightnessRaised: fakes.brightness.isRaised,
      isKeptAwake: fakes.keepAwake.isActive,
      isPushRegistered: push.isRegistered,
      pushToken: push.token,
      badgeCount: push.badgeCount,
      storedPhotoCount: getStoredPhotoKeys().length,
    }),
    setForeground: fakes.appLifecycle.setForeground,
    receivePush: push.receive,
    tapPush: push.tap,
  };
}

/** Builds the browser preview's services and publishes their controls as `window.device`. */
export function createBrowserServices(): Services {
  const fakes = createFakeServices({
    isOnline: navigator.onLine,
    links: createFakeLinks(true, console.info),
    push: createBrowserPush(),
  });
  const viewCapture = createBrowserViewCapture();

  window.addEventListener('online', () => fakes.network.setOnline(true));
  window.addEventListener('offline', () => fakes.network.setOnline(false));
  document.addEventListener('visibilitychange', () =>
    fakes.appLifecycle.setForeground(!document.hidden),
  );
  window.device = createDeviceBridge(fakes, viewCapture);
  window.device.applyConditions(window.initialDeviceConditions ?? {});

  return {
    ...fakes,
    clock,
    dialogs: createBrowserDialogs(),
    ids,
    locale: createBrowserLocale(),
    secureStorage: browserSecureStorage,
    shareSheet: {
      async shareImage(uri) {
        await fakes.shareSheet.shareImage(uri);
        downloadImage(viewCapture.getImage(uri));
      },
    },
    storage,
    studentPhotos: createBrowserStudentPhotoStore(),
    temporaryFiles: viewCapture,
    viewCapture,
  };
}
