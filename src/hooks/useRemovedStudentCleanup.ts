import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { removeStudentFromCache } from '../api/studentCache';
import type { LinkedStudent } from '../api/types';
import { useServices } from '../context/ServicesContext';
import { useApi, useSignedInState } from '../context/SessionContext';

/**
 * Deletes the data of each student that leaves `students`, and reports a deactivated code.
 * At launch, `cachedStudents` can hold one whose removal the last launch did not finish.
 */
export function useRemovedStudentCleanup(
  students: LinkedStudent[],
  cachedStudents: LinkedStudent[],
): void {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const { dialogs, studentPhotos } = useServices();
  const { inactiveStudentIds } = useSignedInState();
  const previousStudents = useRef(cachedStudents);

  const cleanUpStudent = useEffectEvent(({ id, fullName, teacher }: LinkedStudent) => {
    removeStudentFromCache(queryClient, id);
    studentPhotos.remove(id).catch(console.warn);
    if (!inactiveStudentIds.includes(id)) return;

    // Without the unlink, reactivating the student would restore access without a sign-in.
    api
      .DELETE('/auth/children/{studentId}', { params: { path: { studentId: id } } })
      .catch(() => undefined);
    void dialogs.alert({
      title: t('errors.inactive'),
      message: t('children.inactiveMessage', { name: fullName, subject: teacher.subject }),
      dismissLabel: t('common.close'),
    });
  });

  useEffect(() => {
    const removedStudents = previousStudents.current.filter(
      (previous) => !students.some(({ id }) => id === previous.id),
    );
    previousStudents.current = students;
    for (const student of removedStudents) cleanUpStudent(student);
  }, [students]);
}
