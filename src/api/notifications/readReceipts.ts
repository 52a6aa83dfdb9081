import { createStoredValue } from '../../services/storedValue';
import type { KeyValueStorage } from '../../services/types';
import type { ApiClient } from '../client';
import { hasErrorCode } from '../errors';

const KEY_PREFIX = 'hessa.readReceipt.';

export interface ReadReceipt {
  /** Null for "Read all". */
  notificationId: string | null;
  /** The newest `createdAt` that the user saw, verbatim. Anything newer stays unread. */
  through: string;
}

export interface ReadReceiptQueue {
  add(receipt: ReadReceipt): Promise<void>;
  getPending(): Promise<ReadReceipt[]>;
  /** Sends each pending receipt and resolves to their count. A failure keeps the rest queued. */
  flush(): Promise<number>;
}

/**
 * Holds a session's read state until the server has it. Each receipt has a storage key of its own
 * and is safe to send twice, so concurrent calls need no lock.
 */
export function createReadReceiptQueue(
  api: ApiClient,
  storage: KeyValueStorage,
  sessionId: string,
): ReadReceiptQueue {
  const sessionPrefix = `${KEY_PREFIX}${sessionId}.`;
  const getEntry = (key: string) => createStoredValue<ReadReceipt>(storage, key);
  const getKey = ({ notificationId, through }: ReadReceipt) =>
    `${sessionPrefix}${notificationId ?? 'all'}.${through}`;

  async function getPending(): Promise<ReadReceipt[]> {
    const keys = await findKeys(storage, sessionPrefix);
    // An unreadable receipt stays stored, and blocks neither the inbox nor the other receipts.
    const readReceipt = (key: string) =>
      getEntry(key)
        .read()
        .catch(() => null);
    const receipts = await Promise.all(keys.map(readReceipt));
    return receipts.filter((receipt) => receipt !== null);
  }

  return {
    add: (receipt) => getEntry(getKey(receipt)).write(receipt),
    getPending,
    async flush() {
      const receipts = await getPending();
      for (const receipt of receipts) {
        await sendReceipt(api, receipt);
        await getEntry(getKey(receipt)).remove();
      }
      return receipts.length;
    },
  };
}

/** Deletes the pending receipts of every session. */
export async function clearReadReceipts(storage: KeyValueStorage): Promise<void> {
  const keys = await findKeys(storage, KEY_PREFIX);
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

async function findKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function sendReceipt(api: ApiClient, { notificationId, through }: ReadReceipt) {
  try {
    if (notificationId === null) {
      await api.POST('/notifications/read-all', { body: { through } });
    } else {
      await api.POST('/notifications/{notificationId}/read', {
        params: { path: { notificationId }, query: { through } },
      });
    }
  } catch (error) {
    // No retry can succeed after these errors, and the receipt would block those behind it.
    if (!hasErrorCode(error, 'not_found', 'inactive', 'validation_failed')) throw error;
  }
}
