import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { GradesScreen } from '../../../screens/grades/GradesScreen';
import { createGrade } from '../../support/factories';
import { fakeApi } from '../../support/fakeApi';
import { createGradePage } from '../../support/recordFactories';
import { renderWithProviders } from '../../support/renderWithProviders';

const ROUTE = 'GET /students/{studentId}/grades';

it('shows the title, date, score and note of a grade', async () => {
  const grade = createGrade({
    title: 'Geometry',
    date: '2026-12-26',
    score: 39.5,
    maxScore: 50,
    note: 'Neat work.',
  });
  fakeApi.on(ROUTE, createGradePage({ items: [grade] }));

  await renderWithProviders(<GradesScreen />);

  expect(await screen.findByText('Geometry')).toBeOnTheScreen();
  expect(screen.getByText('26 Dec')).toBeOnTheScreen();
  expect(screen.getByLabelText('39.5 out of 50')).toBeOnTheScreen();
  expect(screen.getByText('Neat work.')).toBeOnTheScreen();
});

it('adds the year to the date of an old grade', async () => {
  fakeApi.on(ROUTE, createGradePage({ items: [createGrade({ date: '2026-01-05' })] }));

  await renderWithProviders(<GradesScreen />);

  expect(await screen.findByText('5 Jan 2026')).toBeOnTheScreen();
});

it('shows the average of all pages', async () => {
  fakeApi.on(
    ROUTE,
    createGradePage({ items: [createGrade()], gradeCount: 6, averagePercentage: 77 }),
  );

  await renderWithProviders(<GradesScreen />);

  expect(await screen.findByText('Average of 6 tests')).toBeOnTheScreen();
  expect(screen.getByText('77%')).toBeOnTheScreen();
});

it('summarises the chart for VoiceOver', async () => {
  const trend = [
    { date: '2027-01-03', percentage: 50 },
    { date: '2027-01-05', percentage: 40 },
    { date: '2027-01-09', percentage: 80 },
  ];
  fakeApi.on(ROUTE, createGradePage({ items: [createGrade()], trend }));

  await renderWithProviders(<GradesScreen />);

  const expected = 'Grade chart: from 50% on 3 Jan to 80% on 9 Jan. Lowest 40%, highest 80%.';
  expect(await screen.findByLabelText(expected)).toBeOnTheScreen();
});

it('lists the grades of the selected tab', async () => {
  fakeApi.on(ROUTE, ({ query }) =>
    createGradePage({
      items: query.kind === 'recitation' ? [createGrade({ title: 'Al-Mulk' })] : [],
    }),
  );
  await renderWithProviders(<GradesScreen />);

  await userEvent.press(screen.getByRole('tab', { name: 'Recitation' }));

  expect(await screen.findByText('Al-Mulk')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  fakeApi.on(ROUTE, ({ query }) =>
    query.cursor
      ? createGradePage({ items: [createGrade({ id: 'older', title: 'Older test' })] })
      : createGradePage({ items: [createGrade({ title: 'Newer test' })], nextCursor: 'page-2' }),
  );
  await renderWithProviders(<GradesScreen />);

  fireEvent(await screen.findByText('Newer test'), 'endReached');

  expect(await screen.findByText('Older test')).toBeOnTheScreen();
});

it('shows the rating and comment of the latest overall evaluation', async () => {
  const grade = createGrade({ kind: 'overall', score: 9, maxScore: 10, note: 'Works hard.' });
  fakeApi.on(ROUTE, createGradePage({ items: [grade] }));

  await renderWithProviders(<GradesScreen />, { params: { kind: 'overall' } });

  expect(await screen.findByLabelText('9 out of 10')).toBeOnTheScreen();
  expect(screen.getByText('Works hard.')).toBeOnTheScreen();
});

it('explains an empty tab', async () => {
  fakeApi.on(ROUTE, createGradePage());

  await renderWithProviders(<GradesScreen />);

  expect(await screen.findByText('No tests yet')).toBeOnTheScreen();
});
