import { useTranslation } from 'react-i18next';

import type { LinkedStudent } from '../../api/types';
import { ListSection } from '../../components/ListSection';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../context/ServicesContext';
import { useLinkedStudents } from '../../context/StudentsContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRemoveChild } from '../../hooks/useRemoveChild';
import { useStudentLabels } from '../../hooks/useStudentLabels';
import { StudentRow } from './StudentRow';

export function ChildRemovalList() {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const students = useLinkedStudents();
  const { getShortLabel } = useStudentLabels();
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
        <StudentRow
          key={student.id}
          student={student}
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
