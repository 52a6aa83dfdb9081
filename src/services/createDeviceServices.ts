import { createAppLifecycle } from './appLifecycle';
import { createBrightness } from './brightness';
import { clock } from './clock';
import { dialogs } from './dialogs';
import { haptics } from './haptics';
import { ids } from './ids';
import { keepAwake } from './keepAwake';
import { links } from './links';
import { locale } from './locale';
import { createNetworkStatus } from './network';
import { photoLibrary } from './photoLibrary';
import { createPushService } from './push';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { storage } from './storage';
import { createStudentPhotoStore } from './studentPhotos';
import type { Services } from './types';
import { temporaryFiles, viewCapture } from './viewCapture';

/** Builds the iPhone's services. Call it once: it installs listeners for the life of the app. */
export function createDeviceServices(apiUrl: string): Services {
  const appLifecycle = createAppLifecycle();
  return {
    appLifecycle,
    brightness: createBrightness(),
    clock,
    dialogs,
    haptics,
    ids,
    keepAwake,
    links,
    locale,
    network: createNetworkStatus(apiUrl, appLifecycle),
    photoLibrary,
    push: createPushService(),
    secureStorage,
    shareSheet,
    storage,
    studentPhotos: createStudentPhotoStore(),
    temporaryFiles,
    viewCapture,
  };
}
