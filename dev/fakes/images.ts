import { buildImageFileName } from '../../src/services/imageFileName';
import type {
  PhotoLibrary,
  ShareSheet,
  TemporaryFiles,
  ViewCapture,
} from '../../src/services/types';

export interface FakeTemporaryFiles extends TemporaryFiles {
  uris: string[];
}

export function createFakeTemporaryFiles(): FakeTemporaryFiles {
  const temporaryFiles: FakeTemporaryFiles = {
    uris: [],
    async clear() {
      temporaryFiles.uris = [];
    },
  };
  return temporaryFiles;
}

export function createFakeViewCapture(temporaryFiles: FakeTemporaryFiles): ViewCapture {
  return {
    async captureImage(_view, name) {
      const uri = `file:///captures/${buildImageFileName(name)}`;
      temporaryFiles.uris.push(uri);
      return uri;
    },
  };
}

export interface FakePhotoLibrary extends PhotoLibrary {
  isPermissionGranted: boolean;
  savedUris: string[];
}

export function createFakePhotoLibrary(isPermissionGranted: boolean): FakePhotoLibrary {
  const photoLibrary: FakePhotoLibrary = {
    isPermissionGranted,
    savedUris: [],
    async saveImage(uri) {
      if (!photoLibrary.isPermissionGranted) return 'denied';
      photoLibrary.savedUris.push(uri);
      return 'saved';
    },
  };
  return photoLibrary;
}

export interface FakeShareSheet extends ShareSheet {
  sharedUris: string[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const sharedUris: string[] = [];
  return { sharedUris, shareImage: async (uri) => void sharedUris.push(uri) };
}
