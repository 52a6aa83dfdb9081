import { act, screen, userEvent, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { ApiError } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { QueryState, type QueryResult } from '../../components/QueryState';
import { renderWithProviders } from '../support/renderWithProviders';

const networkError = new ApiError('network', 'The request failed.');
const serverError = new ApiError('unavailable', 'The database is unavailable.', 503);

function renderQueryState(overrides: Partial<QueryResult<string>>) {
  const query = {
    data: undefined,
    dataUpdatedAt: new Date(2020, 2, 5, 8, 52).getTime(),
    error: null,
    isFetching: false,
    refetch: jest.fn(),
    ...overrides,
  };
  return renderWithProviders(
    <QueryState query={query} skeleton={null}>
      {(data) => <AppText>{data}</AppText>}
    </QueryState>,
  );
}

afterEach(() => jest.useRealTimers());

it('shows the skeleton during the first read', async () => {
  await renderQueryState({ isFetching: true });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('retries a failed first read', async () => {
  const refetch = jest.fn();
  await renderQueryState({ error: serverError, refetch });

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

it('lets the user scroll to the retry button', async () => {
  await renderQueryState({ error: serverError });

  const scrollView = within(screen.UNSAFE_getByType(ScrollView));
  expect(scrollView.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('says that nothing is saved when offline without a cache', async () => {
  await renderQueryState({ error: networkError });

  expect(screen.getByText("This page isn't saved on your phone yet.")).toBeOnTheScreen();
});

it('keeps cached data when a read fails', async () => {
  await renderQueryState({ data: 'Cached records', error: serverError });

  expect(screen.getByText('Cached records')).toBeOnTheScreen();
});

it('dates cached data when the device goes offline', async () => {
  const { services } = await renderQueryState({ data: 'Cached records' });

  await act(async () => services.network.setOnline(false));

  expect(screen.getByText('No connection · Last updated 5 Mar, 8:52 AM')).toBeOnTheScreen();
});

it('does not date cached data at the start of a read', async () => {
  await renderQueryState({ data: 'Cached records', isFetching: true });

  expect(screen.queryByText(/Last updated/)).not.toBeOnTheScreen();
});

it('dates cached data when a read takes 3 seconds', async () => {
  jest.useFakeTimers();
  await renderQueryState({ data: 'Cached records', isFetching: true });

  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(screen.getByText(/Slow connection · Last updated/)).toBeOnTheScreen();
});
