import type { ComponentProps } from 'react';

import type { LinkedStudent } from '../../api/types';
import { ListRow } from '../../components/ListRow';
import { useStudentLabels } from '../../hooks/useStudentLabels';
import { StudentAvatar } from './StudentAvatar';

type StudentRowProps = Omit<ComponentProps<typeof ListRow>, 'title'> & { student: LinkedStudent };

export function StudentRow({ student, ...rowProps }: StudentRowProps) {
  const { getTeacherLabel } = useStudentLabels();
  return (
    <ListRow
      title={student.fullName}
      subtitle={getTeacherLabel(student)}
      leading={<StudentAvatar student={student} />}
      {...rowProps}
    />
  );
}
