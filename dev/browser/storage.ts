import type { SecureStorage, StudentPhotoStore } from '../../src/services/types';

const KEYCHAIN_PREFIX = 'dev.keychain.';
const PHOTO_PREFIX = 'dev.photo.';

export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(KEYCHAIN_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEYCHAIN_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEYCHAIN_PREFIX + key),
};

export function getStoredPhotoKeys(studentId = ''): string[] {
  return Object.keys(localStorage).filter((key) => key.startsWith(PHOTO_PREFIX + studentId));
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps each photo as a data URL in `localStorage`, so that it survives a reload offline. */
export function createBrowserStudentPhotoStore(): StudentPhotoStore {
  const downloadControllers = new Map<string, AbortController>();

  function removePhoto(studentId: string): void {
    downloadControllers.get(studentId)?.abort();
    getStoredPhotoKeys(studentId).forEach((key) => localStorage.removeItem(key));
  }

  return {
    getUri: ({ studentId, url }) => localStorage.getItem(PHOTO_PREFIX + studentId + url),

    async download({ studentId, url }, token) {
      removePhoto(studentId);
      const controller = new AbortController();
      downloadControllers.set(studentId, controller);

      const response = await fetch(url, {
        headers: { Authorization: `Bearer ${token}` },
        signal: controller.signal,
      });
      if (!response.ok) throw new Error(`Photo download failed with status ${response.status}`);
      const dataUrl = await readDataUrl(await response.blob());
      controller.signal.throwIfAborted();
      localStorage.setItem(PHOTO_PREFIX + studentId + url, dataUrl);
      return dataUrl;
    },

    remove: async (studentId) => removePhoto(studentId),

    async clear() {
      downloadControllers.forEach((controller) => controller.abort());
      getStoredPhotoKeys().forEach((key) => localStorage.removeItem(key));
    },
  };
}
