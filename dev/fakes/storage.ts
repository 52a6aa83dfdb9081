import type { KeyValueStorage, StudentPhotoStore } from '../../src/services/types';

export interface FakeStorage extends KeyValueStorage {
  items: Map<string, string>;
}

export function createFakeStorage(): FakeStorage {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

export interface FakeStudentPhotoStore extends StudentPhotoStore {
  /** The stored photos, by student id. */
  photos: Map<string, { url: string; token: string; uri: string }>;
}

export function createFakeStudentPhotoStore(): FakeStudentPhotoStore {
  const photos: FakeStudentPhotoStore['photos'] = new Map();
  return {
    photos,
    getUri({ studentId, url }) {
      const storedPhoto = photos.get(studentId);
      return storedPhoto?.url === url ? storedPhoto.uri : null;
    },
    async download({ studentId, url }, token) {
      const uri = `file:///student-photos/${studentId}.jpg`;
      photos.set(studentId, { url, token, uri });
      return uri;
    },
    remove: async (studentId) => void photos.delete(studentId),
    clear: async () => photos.clear(),
  };
}
