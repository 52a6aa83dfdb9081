import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../api/queryKeys';
import { useExamSync } from '../context/ExamSyncContext';
import { useSelectedStudent } from '../context/StudentsContext';

/** Starts or resumes the exam with the given id, then opens it, or its result if it has ended. */
export function useStartExam() {
  const examSync = useExamSync();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const studentId = useSelectedStudent().id;

  return useMutation({
    mutationFn: examSync.startExam,
    onSuccess: ({ id: attemptId }) =>
      navigation.navigate(examSync.store.findAttempt(attemptId) ? 'ExamTaking' : 'ExamResult', {
        attemptId,
      }),
    // A request whose response was lost may still have started the attempt.
    onSettled: () =>
      void queryClient.invalidateQueries({
        queryKey: queryKeys.studentResource(studentId, 'exams'),
      }),
  });
}
