import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { Role, StudentSummary } from '../../../api/types';
import { HomeScreen } from '../../../screens/home/HomeScreen';
import { pressButton, returnToForeground, setOnline } from '../../support/appActions';
import { createClass, createGrade, createSummary, TODAY } from '../../support/factories';
import { MINUTE_MS } from '../../support/examFactories';
import { createErrorResponse, fakeApi } from '../../support/fakeApi';
import { getLastNavigation, renderWithProviders } from '../../support/renderWithProviders';

async function renderHome(overrides: Partial<StudentSummary> = {}, role: Role = 'parent') {
  fakeApi.on('GET /students/{studentId}/summary', createSummary(overrides));
  const view = await renderWithProviders(<HomeScreen />, { role });
  await screen.findByText('Attendance in January');
  return view;
}

it.each([
  'Maths · Mr Ahmed Samir',
  '75%',
  '3 of 4 classes',
  'Present on Saturday',
  'Algebra quiz 4',
  '200.00',
  'Today, 5:00 – 6:30 PM',
])('shows "%s"', async (expectedText) => {
  await renderHome();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('loads its cards with one request', async () => {
  await renderHome();

  expect(fakeApi.getRequests('GET /students/{studentId}/summary')).toHaveLength(1);
});

it('refreshes its cards with one request', async () => {
  await renderHome();
  const latestGrade = createGrade({ title: 'Geometry test' });
  fakeApi.on('GET /students/{studentId}/summary', createSummary({ latestGrade }));

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  await screen.findByText('Geometry test');
  expect(fakeApi.getRequests('GET /students/{studentId}/summary')).toHaveLength(2);
});

it('shows no percentage for a month without recorded classes', async () => {
  const attendance = { ...createSummary().attendance, percentage: null, recordedCount: 0 };

  await renderHome({ attendance });

  expect(screen.getByRole('button', { name: /No classes yet/ })).toHaveTextContent(/—/);
});

it('shows an overpayment as credit', async () => {
  await renderHome({ balance: { remaining: '0.00', credit: '49.70' } });

  expect(screen.getByRole('button', { name: /Credit/ })).toHaveTextContent(/49\.70/);
});

it("labels a cached day's attendance as yesterday's after a night offline", async () => {
  const latestAttendance = { ...createSummary().latestAttendance!, date: TODAY };
  const { services } = await renderHome({ latestAttendance });
  await setOnline(services, false);

  services.clock.shiftWallTime(24 * 60 * MINUTE_MS);
  await returnToForeground(services);

  expect(screen.getByText('Present yesterday')).toBeOnTheScreen();
});

it('says that the next class is a make-up', async () => {
  await renderHome({ nextClass: createClass({ status: 'makeup' }) });

  expect(screen.getByText('Next class (make-up) · Group A')).toBeOnTheScreen();
});

it.each([
  [/Attendance in/, { name: 'Attendance', params: { month: '2027-01' } }],
  [/Latest grade/, { name: 'Grades', params: { kind: 'recitation' } }],
  [/Remaining/, { name: 'Fees', params: { month: '2027-01' } }],
  [/Next class/, { name: 'Schedule', params: { date: '2027-01-11' } }],
  [/Monthly report/, { name: 'MonthlyReport' }],
  [/Contact the teacher/, { name: 'Contact' }],
])("opens a parent's screen from %s", async (cardName, expectedNavigation) => {
  await renderHome({ latestGrade: createGrade({ kind: 'recitation' }) });

  await pressButton(cardName);

  expect(getLastNavigation()).toEqual(expectedNavigation);
});

it.each([
  [/Attendance in/, '2027-01'],
  [/Latest grade/, '2026-12'],
  [/Remaining/, '2027-01'],
])("opens a student's report from %s at month %s", async (cardName, month) => {
  await renderHome({ latestGrade: createGrade({ date: '2026-12-29' }) }, 'student');

  await pressButton(cardName);

  expect(getLastNavigation()).toEqual({ name: 'Report', params: { month } });
});

it('offers a student neither the switcher nor Contact', async () => {
  await renderHome({}, 'student');

  expect(screen.queryByRole('button', { name: /Switch child|Contact/ })).not.toBeOnTheScreen();
});

it('loads the cards on retry after an error', async () => {
  fakeApi.on('GET /students/{studentId}/summary', createErrorResponse(503, 'unavailable'));
  await renderWithProviders(<HomeScreen />);
  await screen.findByText('Something went wrong');

  fakeApi.on('GET /students/{studentId}/summary', createSummary());
  await pressButton('Try again');

  expect(await screen.findByText('3 of 4 classes')).toBeOnTheScreen();
});
