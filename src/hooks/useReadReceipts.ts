import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { markReadInCache } from '../api/notifications/inboxQuery';
import { createReadReceiptQueue, type ReadReceipt } from '../api/notifications/readReceipts';
import { queryKeys } from '../api/queryKeys';
import { useServices } from '../context/ServicesContext';
import { useApi, useSession } from '../context/SessionContext';

export function useReadReceipts() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { storage } = useServices();
  const sessionId = useSession().id;

  return useMemo(() => {
    const queue = createReadReceiptQueue(api, storage, sessionId);

    async function sendPending(): Promise<void> {
      const sentCount = await queue.flush().catch(() => 0);
      if (sentCount > 0) await queryClient.invalidateQueries({ queryKey: queryKeys.notifications });
    }

    /** Shows the change at once, and sends it now or at a later `sendPending`. */
    function markRead(receipt: ReadReceipt): void {
      markReadInCache(queryClient, receipt);
      queue.add(receipt).then(sendPending, console.warn);
    }

    return { queue, markRead, sendPending };
  }, [api, queryClient, storage, sessionId]);
}
