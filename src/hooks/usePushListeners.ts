import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { parsePushTarget } from '../api/notifications/parsePushTarget';
import { queryKeys } from '../api/queryKeys';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { navigationRef } from '../navigation/navigationRef';
import type { PushMessage } from '../services/types';
import { useOpenNotification } from './useOpenNotification';

export function usePushListeners(): void {
  const queryClient = useQueryClient();
  const { push } = useServices();
  const { studentIds } = useSession();
  const sheets = useBottomSheetModal();
  const openNotification = useOpenNotification();

  // A push can arrive while the socket is down, and it does not carry the record.
  const refetchRecords = useEffectEvent((message: PushMessage) => {
    const studentId = parsePushTarget(message)?.studentId;
    void queryClient.invalidateQueries({ queryKey: queryKeys.notifications });
    void queryClient.invalidateQueries({ queryKey: queryKeys.familyOverview });
    if (studentId) void queryClient.invalidateQueries({ queryKey: queryKeys.student(studentId) });
  });

  const openPush = useEffectEvent((message: PushMessage) => {
    // A stray tap on a banner must not take a student out of a timed exam.
    if (navigationRef.getCurrentRoute()?.name === 'ExamTaking') return;
    sheets.dismissAll();
    refetchRecords(message);

    const target = parsePushTarget(message);
    if (target && studentIds.includes(target.studentId)) openNotification(target);
    else navigationRef.navigate('Notifications');
  });

  useEffect(() => push.onReceive((message) => refetchRecords(message)), [push]);
  useEffect(() => push.onTap((message) => openPush(message)), [push]);
}
