import type { LinkedStudent } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import type { Tone } from '../../config/colors';
import { useLinkedStudents } from '../../context/StudentsContext';
import { useStudentPhoto } from '../../hooks/useStudentPhoto';

const CHILD_TONES: Tone[] = ['primary', 'warning', 'success'];

/** Every enrolment of one child has the same tone, which tells siblings apart. */
export function StudentAvatar({ student, size }: { student: LinkedStudent; size?: number }) {
  const childIds = [...new Set(useLinkedStudents().map(({ childId }) => childId))];
  const tone = CHILD_TONES[childIds.indexOf(student.childId) % CHILD_TONES.length];
  const photoUri = useStudentPhoto(student);

  return <Avatar name={student.fullName} source={photoUri} size={size} tone={tone} />;
}
