import { screen } from '@testing-library/react-native';

import type { FamilyOverview } from '../../../api/types';
import { pressButton, returnToForeground, setOnline } from '../../support/appActions';
import { MINUTE_MS } from '../../support/examFactories';
import {
  createClass,
  createGrade,
  createStudent,
  createSummary,
  createTeacher,
  TODAY,
} from '../../support/factories';
import { fakeApi } from '../../support/fakeApi';
import { renderApp } from '../../support/renderApp';
import { getLastNavigation } from '../../support/renderWithProviders';

type FamilyClass = FamilyOverview['classes'][number];

const students = [
  createStudent({ id: 'maths' }),
  createStudent({ id: 'physics', teacher: createTeacher({ subject: 'Physics', currency: 'SAR' }) }),
];

function createFamilyClass(overrides: Partial<FamilyClass>): FamilyClass {
  return {
    ...createClass(),
    studentId: 'maths',
    attendanceStatus: null,
    overlappingStudentIds: [],
    ...overrides,
  };
}

async function renderOverview(overrides: Partial<FamilyOverview> = {}) {
  const overview: FamilyOverview = {
    today: TODAY,
    classCount: 0,
    weekAbsenceCount: 1,
    balances: [{ currency: 'EGP', remaining: '200.00' }],
    classes: [],
    enrolments: [
      {
        studentId: 'maths',
        attendancePercentage: 75,
        latestGrade: createGrade(),
        balance: { remaining: '200.00', credit: '0.00' },
      },
      {
        studentId: 'physics',
        attendancePercentage: null,
        latestGrade: null,
        balance: { remaining: '0.00', credit: '50.00' },
      },
    ],
    ...overrides,
  };
  fakeApi.on('GET /family/overview', overview);
  fakeApi.on('GET /students/{studentId}/summary', createSummary());
  const view = await renderApp({ students });
  await pressButton(/Switch child/);
  await pressButton(/All children/);
  await screen.findByText('This month');
  return view;
}

it('shows a total for each currency', async () => {
  const balances = [
    { currency: 'EGP', remaining: '200.00' },
    { currency: 'SAR', remaining: '90.00' },
  ];

  await renderOverview({ balances });

  expect(screen.getByLabelText('200.00 EGP remaining')).toBeOnTheScreen();
  expect(screen.getByLabelText('90.00 SAR remaining')).toBeOnTheScreen();
});

it("shows each enrolment's own balance", async () => {
  await renderOverview();

  expect(screen.getByText('18 / 20 · 200.00 EGP remaining')).toBeOnTheScreen();
  expect(screen.getByText('50.00 SAR credit')).toBeOnTheScreen();
});

it('says when there is no class today', async () => {
  await renderOverview();

  expect(screen.getByText('No classes today')).toBeOnTheScreen();
});

it("labels cached classes as yesterday's after a night offline", async () => {
  const { services } = await renderOverview({ classes: [createFamilyClass({})] });
  await setOnline(services, false);

  services.clock.shiftWallTime(24 * 60 * MINUTE_MS);
  await returnToForeground(services);

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

it.each<[Partial<FamilyClass>, string]>([
  [{ attendanceStatus: 'late' }, 'Late'],
  [{ status: 'cancelled' }, 'Cancelled'],
  [{ status: 'makeup' }, 'Make-up'],
  [{ overlappingStudentIds: ['physics'] }, 'Overlaps Physics'],
])('labels a class with %j as "%s"', async (overrides, expectedLabel) => {
  await renderOverview({ classes: [createFamilyClass(overrides)] });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it("opens a class's day in the schedule", async () => {
  await renderOverview({ classes: [createFamilyClass({ studentId: 'physics' })] });

  await pressButton(/Until 6:30 PM/);

  expect(getLastNavigation()).toEqual({ name: 'Schedule', params: { date: TODAY } });
});

it("opens an enrolment's Home", async () => {
  await renderOverview();

  await pressButton(/Omar · Physics/);

  expect(await screen.findByText('Physics · Mr Ahmed Samir')).toBeOnTheScreen();
});
