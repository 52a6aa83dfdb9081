import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createFakeStorage } from '../../../dev/fakes/storage';
import { createQueryCache, type QueryCache } from '../../api/queryCache';
import type { KeyValueStorage } from '../../services/types';

const QUERY_KEY = ['student', 'student-1', 'summary'];
const DAY_MS = 24 * 60 * 60 * 1000;

function createFilledCache(storage: KeyValueStorage) {
  const cache = createQueryCache(storage, 'session-1');
  cache.queryClient.setQueryData(QUERY_KEY, 'cached');
  return { ...cache, disableWrites: cache.enableWrites() };
}

function saveCache({ queryClient, persistOptions }: QueryCache) {
  return persistQueryClientSave({ queryClient, ...persistOptions });
}

async function restoreClient(storage: KeyValueStorage, sessionId: string) {
  const { queryClient, persistOptions } = createQueryCache(storage, sessionId);
  await persistQueryClientRestore({ queryClient, ...persistOptions });
  return queryClient;
}

async function restoreData(storage: KeyValueStorage, sessionId: string) {
  return (await restoreClient(storage, sessionId)).getQueryData(QUERY_KEY);
}

afterEach(() => jest.restoreAllMocks());

it('keeps data for the whole length of a session', async () => {
  const storage = createFakeStorage();
  await saveCache(createFilledCache(storage));

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 89 * DAY_MS);

  expect(await restoreData(storage, 'session-1')).toBe('cached');
});

it("does not restore another session's data", async () => {
  const storage = createFakeStorage();

  await saveCache(createFilledCache(storage));

  expect(await restoreData(storage, 'session-2')).toBeUndefined();
});

it('keeps data whose last refetch failed', async () => {
  const storage = createFakeStorage();
  const cache = createFilledCache(storage);
  const queryFn = () => Promise.reject(new Error('Refetch failed'));
  await cache.queryClient.prefetchQuery({ queryKey: QUERY_KEY, queryFn, staleTime: 0 });

  await saveCache(cache);

  expect(await restoreData(storage, 'session-1')).toBe('cached');
});

it('drops a write that is due after the session has ended', async () => {
  const storage = createFakeStorage();
  const cache = createFilledCache(storage);
  cache.disableWrites();

  await saveCache(cache);

  expect(storage.items.size).toBe(0);
});

it('does not restore the error of a refetch that failed in an earlier launch', async () => {
  const storage = createFakeStorage();
  const cache = createFilledCache(storage);
  const queryFn = () => Promise.reject(new Error('Refetch failed'));
  await cache.queryClient.prefetchQuery({ queryKey: QUERY_KEY, queryFn, staleTime: 0 });

  await saveCache(cache);

  const queryClient = await restoreClient(storage, 'session-1');
  expect(queryClient.getQueryState(QUERY_KEY)).toMatchObject({ status: 'success', error: null });
});

describe('with 1,000 cached responses', () => {
  const getWeekKey = (index: number) => ['student', 'student-1', 'schedule', index];

  async function restoreLargeCache() {
    const storage = createFakeStorage();
    const cache = createFilledCache(storage);
    cache.queryClient.setQueryData(['students'], 'list', { updatedAt: 1 });
    for (let index = 0; index < 1000; index += 1) {
      cache.queryClient.setQueryData(getWeekKey(index), 'week', { updatedAt: 10 + index });
    }
    await saveCache(cache);
    return restoreClient(storage, 'session-1');
  }

  it('stores only the most recently updated', async () => {
    const queryClient = await restoreLargeCache();

    const weeks = [0, 999].map((index) => queryClient.getQueryData(getWeekKey(index)));

    expect(weeks).toEqual([undefined, 'week']);
  });

  it('keeps the list of students, without which no screen opens', async () => {
    const queryClient = await restoreLargeCache();

    const list = queryClient.getQueryData(['students']);

    expect(list).toBe('list');
  });
});
