import { useTranslation } from 'react-i18next';

import type { LinkedStudent } from '../../api/types';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../context/ServicesContext';
import { useLinkedStudents } from '../../context/StudentsContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRemoveChild } from '../../hooks/useRemoveChild';
import { useStudentLabels } from '../../hooks/useStudentLabels';
import { StudentAvatar } from './StudentAvatar';

export function ChildRemovalList() {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const students = useLinkedStudents();
  const { getShortLabel, getTeacherLabel } = useStudentLabels();
  const getErrorMessage = useErrorMessage();
  const removal = useRemoveChild();

  const confirmRemoval = async (student: LinkedStudent) => {
    const isConfirmed = await dialogs.confirm({
      title: t('children.removeTitle', { name: getShortLabel(student) }),
      message: t(students.length > 1 ? 'children.removeMessage' : 'children.removeLastMessage'),
      confirmLabel: t('children.remove'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    removal.mutate(student.id, {
      onError: (error) =>
        dialogs.alert({
          title: t('children.removeFailed'),
          message: getErrorMessage(error),
          dismissLabel: t('common.close'),
        }),
    });
  };

  return (
    <ListSection>
      {students.map((student) => (
        <ListRow
          key={student.id}
          title={student.fullName}
          subtitle={getTeacherLabel(student)}
          leading={<StudentAvatar student={student} />}
          hasControl
          trailing={
            <TextButton
              label={t('children.remove')}
              accessibilityLabel={t('children.removeChild', { name: getShortLabel(student) })}
              color="danger"
              isDisabled={removal.isPending}
              onPress={() => confirmRemoval(student)}
            />
          }
        />
      ))}
    </ListSection>
  );
}
