import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { createRefetchScheduler } from '../../../api/live/refetchScheduler';

const queryKey = ['student', 'student-1', 'summary'];

function observeQuery(queryFn: () => Promise<string>) {
  const queryClient = new QueryClient();
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => undefined);
  return { queryClient, scheduler: createRefetchScheduler(queryClient) };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

it('refetches once for a burst of events', async () => {
  const queryFn = jest.fn().mockResolvedValue('summary');
  const { scheduler } = observeQuery(queryFn);
  await jest.runOnlyPendingTimersAsync();
  queryFn.mockClear();

  for (let count = 0; count < 20; count += 1) scheduler.schedule([...queryKey]);
  await jest.runOnlyPendingTimersAsync();

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('refetches a query whose first load began before the event', async () => {
  let resolveFirstLoad = (_data: string) => {};
  const firstLoad = new Promise<string>((resolve) => (resolveFirstLoad = resolve));
  const queryFn = jest.fn().mockReturnValueOnce(firstLoad).mockResolvedValue('after the event');
  const { queryClient, scheduler } = observeQuery(queryFn);

  scheduler.schedule(queryKey);
  await jest.runOnlyPendingTimersAsync();
  resolveFirstLoad('before the event');
  await jest.runOnlyPendingTimersAsync();

  expect(queryClient.getQueryData(queryKey)).toBe('after the event');
});
