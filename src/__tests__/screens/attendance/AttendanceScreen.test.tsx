import { screen, userEvent } from '@testing-library/react-native';

import { AttendanceScreen } from '../../../screens/attendance/AttendanceScreen';
import { fakeApi } from '../../support/fakeApi';
import { createAttendanceRecord, createMonthlyAttendance } from '../../support/recordFactories';
import { renderWithProviders } from '../../support/renderWithProviders';

const ROUTE = 'GET /students/{studentId}/attendance';

function servePercentageByMonth(percentages: Record<string, number>) {
  fakeApi.on(ROUTE, ({ query }) =>
    createMonthlyAttendance({
      month: query.month,
      percentage: percentages[query.month ?? ''] ?? null,
    }),
  );
}

it('opens on the current month', async () => {
  servePercentageByMonth({ '2027-01': 63 });

  await renderWithProviders(<AttendanceScreen />);

  expect(await screen.findByLabelText('Attendance 63%')).toBeOnTheScreen();
});

it('opens on the month in the route', async () => {
  servePercentageByMonth({ '2026-10': 50 });

  await renderWithProviders(<AttendanceScreen />, { params: { month: '2026-10' } });

  expect(await screen.findByLabelText('Attendance 50%')).toBeOnTheScreen();
});

it('steps to the previous month', async () => {
  servePercentageByMonth({ '2027-01': 63, '2026-12': 75 });
  await renderWithProviders(<AttendanceScreen />);

  await userEvent.press(screen.getByRole('button', { name: 'Previous month' }));

  expect(await screen.findByLabelText('Attendance 75%')).toBeOnTheScreen();
});

it('does not step past the current month', async () => {
  servePercentageByMonth({});

  await renderWithProviders(<AttendanceScreen />);

  expect(await screen.findByRole('button', { name: 'Next month' })).toBeDisabled();
});

it.each([
  [{ status: 'late', minutesLate: 12 }, 'Late, 12 minutes late'],
  [{ status: 'present', recordedAt: '2027-01-09T14:56:00Z' }, 'Present, Recorded at 4:56 PM'],
  [{ status: 'absent', recordedAt: '2027-01-10T09:00:00Z' }, 'Absent, Recorded on 10 Jan'],
] as const)('describes the record %j as "%s"', async (overrides, expected) => {
  fakeApi.on(ROUTE, createMonthlyAttendance({ records: [createAttendanceRecord(overrides)] }));

  await renderWithProviders(<AttendanceScreen />);

  expect(await screen.findByLabelText(`Saturday 9 January, ${expected}`)).toBeOnTheScreen();
});

it('shows a dash instead of 0% for a month without classes', async () => {
  fakeApi.on(ROUTE, createMonthlyAttendance());

  await renderWithProviders(<AttendanceScreen />);

  expect(await screen.findByText('—')).toBeOnTheScreen();
});

it('says when a month has no classes', async () => {
  fakeApi.on(ROUTE, createMonthlyAttendance());

  await renderWithProviders(<AttendanceScreen />);

  expect(await screen.findByText('No classes recorded this month.')).toBeOnTheScreen();
});
