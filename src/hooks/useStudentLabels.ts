import type { LinkedStudent } from '../api/types';
import { getFirstName } from '../utils/names';
import { useFormat } from './useFormat';

/** A child has one enrolment per teacher, so each label names the subject. */
export function useStudentLabels() {
  const { joinDetails } = useFormat();
  return {
    /** "Omar · Maths" */
    getShortLabel: ({ fullName, teacher }: LinkedStudent) =>
      joinDetails([getFirstName(fullName), teacher.subject]),
    /** "Maths · Mr Ahmed Samir" */
    getTeacherLabel: ({ teacher }: LinkedStudent) => joinDetails([teacher.subject, teacher.name]),
  };
}
