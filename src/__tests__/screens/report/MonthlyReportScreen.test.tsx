import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { MonthlyReportScreen } from '../../../screens/report/MonthlyReportScreen';
import { createGrade } from '../../support/factories';
import { createErrorResponse, fakeApi } from '../../support/fakeApi';
import {
  createFeeStatement,
  createGradePage,
  createMonthlyAttendance,
} from '../../support/recordFactories';
import { renderWithProviders } from '../../support/renderWithProviders';

const FEES_ROUTE = 'GET /students/{studentId}/fees';
const GRADES_ROUTE = 'GET /students/{studentId}/grades';

beforeEach(() => {
  fakeApi.on('GET /students/{studentId}/attendance', createMonthlyAttendance({ percentage: 75 }));
  fakeApi.on(GRADES_ROUTE, createGradePage({ items: [createGrade({ title: 'Geometry' })] }));
  fakeApi.on(FEES_ROUTE, createFeeStatement());
});

it.each(['student', 'parent'] as const)('shows a %s attendance, grades and fees', async (role) => {
  await renderWithProviders(<MonthlyReportScreen />, { role });

  expect(await screen.findByLabelText('Attendance 75%')).toBeOnTheScreen();
  expect(screen.getByText('Geometry')).toBeOnTheScreen();
  expect(screen.getByText('Remaining 200.00')).toBeOnTheScreen();
});

it('includes every page of grades', async () => {
  fakeApi.on(GRADES_ROUTE, ({ query }) =>
    query.cursor
      ? createGradePage({ items: [createGrade({ id: 'older', title: 'Older test' })] })
      : createGradePage({ items: [createGrade()], nextCursor: 'page-2' }),
  );

  await renderWithProviders(<MonthlyReportScreen />);

  expect(await screen.findByText('Older test')).toBeOnTheScreen();
});

it('does not share a report that failed to load in part', async () => {
  fakeApi.on(FEES_ROUTE, () => createErrorResponse(404, 'not_found'));

  await renderWithProviders(<MonthlyReportScreen />);

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share report' })).toBeDisabled();
});

it('shares an image named after the month', async () => {
  const { services } = await renderWithProviders(<MonthlyReportScreen />, { role: 'student' });
  await screen.findByText('Geometry');

  await userEvent.press(screen.getByRole('button', { name: 'Share report' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Share' }));

  const expected = [expect.stringMatching(/Monthly.report.January.2027/)];
  await waitFor(() => expect(services.shareSheet.sharedUris).toEqual(expected));
});
