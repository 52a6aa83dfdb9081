import { Directory, File, Paths } from 'expo-file-system';

import type { StudentPhoto, StudentPhotoStore } from './types';

// iOS may purge the cache directory at any time, and the student card must work offline.
const photoDirectory = new Directory(Paths.document, 'student-photos');

function getPhotoFile({ studentId, url }: StudentPhoto): File {
  return new File(photoDirectory, studentId, `${url.replace(/\W+/g, '-')}.jpg`);
}

export function createStudentPhotoStore(): StudentPhotoStore {
  const downloadControllers = new Map<string, AbortController>();

  function removePhoto(studentId: string): void {
    downloadControllers.get(studentId)?.abort();
    const studentDirectory = new Directory(photoDirectory, studentId);
    if (studentDirectory.exists) studentDirectory.delete();
  }

  return {
    getUri(photo) {
      const file = getPhotoFile(photo);
      return file.exists ? file.uri : null;
    },

    async download(photo, token) {
      removePhoto(photo.studentId);
      const controller = new AbortController();
      downloadControllers.set(photo.studentId, controller);

      const file = getPhotoFile(photo);
      file.parentDirectory.create({ intermediates: true });
      await File.downloadFileAsync(photo.url, file, {
        headers: { Authorization: `Bearer ${token}` },
        signal: controller.signal,
      });
      return file.uri;
    },

    remove: async (studentId) => removePhoto(studentId),

    async clear() {
      downloadControllers.forEach((controller) => controller.abort());
      if (photoDirectory.exists) photoDirectory.delete();
    },
  };
}
