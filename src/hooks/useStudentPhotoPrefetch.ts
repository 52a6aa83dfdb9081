import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useLinkedStudents } from '../context/StudentsContext';
import { useStudentPhotos } from './useStudentPhotos';

/** Stores each linked student's current photo, so that a screen first opened offline has it. */
export function useStudentPhotoPrefetch(): void {
  const { studentPhotos } = useServices();
  const students = useLinkedStudents();
  useStudentPhotos(students);

  useEffect(() => {
    for (const { id, photoUrl } of students) {
      if (photoUrl === null) void studentPhotos.remove(id);
    }
  }, [students, studentPhotos]);
}
