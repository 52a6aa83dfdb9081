import type { LinkedStudent } from '../api/types';
import { useStudentPhotos } from './useStudentPhotos';

/** Returns the local URI of the student's photo, or null if it is absent or not yet stored. */
export function useStudentPhoto(student: LinkedStudent): string | null {
  return useStudentPhotos([student])[0] ?? null;
}
