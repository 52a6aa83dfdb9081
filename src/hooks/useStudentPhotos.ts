import { useQueries } from '@tanstack/react-query';

import { queryKeys } from '../api/queryKeys';
import type { LinkedStudent } from '../api/types';
import { useApiUrl, useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';

/**
 * Returns the local URI of each student's photo, or null, and downloads the missing ones.
 * The query cache shares and retries the downloads, but holds no URI: iOS moves the app's
 * directory at each update.
 */
export function useStudentPhotos(students: LinkedStudent[]): (string | null)[] {
  const { studentPhotos } = useServices();
  const { token } = useSession();
  const apiUrl = useApiUrl();
  const photos = students.map(({ id, photoUrl }) =>
    photoUrl ? { studentId: id, url: apiUrl + photoUrl } : null,
  );

  useQueries({
    queries: photos
      .filter((photo) => photo !== null)
      .map((photo) => ({
        queryKey: [...queryKeys.student(photo.studentId), 'photo', photo.url],
        queryFn: () => studentPhotos.download(photo, token).then(() => true),
        enabled: () => studentPhotos.getUri(photo) === null,
        staleTime: 0,
        notifyOnChangeProps: 'all' as const,
      })),
  });

  return photos.map((photo) => photo && studentPhotos.getUri(photo));
}
