import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { HomeScreen } from '../../../screens/home/HomeScreen';
import { pressButton, setOnline } from '../../support/appActions';
import { createGrade, createStudent, createSummary, createTeacher } from '../../support/factories';
import { createErrorResponse, fakeApi } from '../../support/fakeApi';
import { renderApp } from '../../support/renderApp';
import { renderWithProviders } from '../../support/renderWithProviders';

const omar = createStudent({ id: 'omar' });
const laila = createStudent({
  id: 'laila',
  fullName: 'Laila Hassan',
  teacher: createTeacher({ subject: 'Quran', name: 'Mr Mahmoud Ali' }),
});

function createSummaryOf(studentId?: string) {
  return createSummary({ latestGrade: createGrade({ title: `Quiz of ${studentId}` }) });
}

async function openSwitcher(students = [omar, laila], services = createFakeServices()) {
  const view = await renderWithProviders(<HomeScreen />, { students, services });
  await pressButton(/Switch child/);
  return view;
}

async function submitCode(code: string) {
  await pressButton('Add child');
  await userEvent.paste(screen.getByLabelText('Student code'), code);
  await pressButton('Add');
}

async function removeOmar() {
  await pressButton('Edit');
  await pressButton('Remove Omar · Maths');
}

beforeEach(() => {
  fakeApi.on('GET /students/{studentId}/summary', ({ params }) =>
    createSummaryOf(params.studentId),
  );
  fakeApi.on('DELETE /auth/children/{studentId}');
});

it('lists each child with the subject and the teacher', async () => {
  await openSwitcher();

  const row = screen.getByRole('button', { name: /Laila Hassan/ });

  expect(row).toHaveTextContent(/Quran · Mr Mahmoud Ali/);
});

it('lists the enrolments of one child together', async () => {
  const omarPhysics = createStudent({ id: 'omar-physics', childId: omar.childId });

  await openSwitcher([omar, laila, omarPhysics]);

  expect(screen.getAllByTestId('child-option')[2]).toHaveTextContent(/Laila Hassan/);
});

it("shows only child B's data when child A's response arrives last", async () => {
  let resolveFirstResponse = (_summary: object) => {};
  const firstResponse = new Promise<object>((resolve) => (resolveFirstResponse = resolve));
  fakeApi.on('GET /students/{studentId}/summary', ({ params }) =>
    params.studentId === 'omar' ? firstResponse : createSummaryOf('laila'),
  );
  const { queryClient } = await openSwitcher();
  await pressButton(/Laila Hassan/);
  await screen.findByText('Quiz of laila');

  await act(async () => resolveFirstResponse(createSummaryOf('omar')));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(screen.getByText('Quiz of laila')).toBeOnTheScreen();
  expect(screen.queryByText('Quiz of omar')).not.toBeOnTheScreen();
});

it('keeps the selected child across a relaunch', async () => {
  const { services, unmount } = await openSwitcher();
  await pressButton(/Laila Hassan/);
  await screen.findByText('Quiz of laila');
  unmount();

  await renderApp({ services, isSignedIn: false });

  expect(await screen.findByText('Quiz of laila')).toBeOnTheScreen();
});

it('does not offer "All children" for one enrolment', async () => {
  await openSwitcher([omar]);

  expect(screen.queryByText('All children')).not.toBeOnTheScreen();
});

it('lists and selects an added child', async () => {
  fakeApi.on('POST /auth/children', laila);
  await openSwitcher([omar]);

  await submitCode('XY34KM');

  expect(await screen.findByRole('button', { name: /Laila/, selected: true })).toBeOnTheScreen();
});

it('keeps a refused code in its field, beside the error', async () => {
  fakeApi.on('POST /auth/children', createErrorResponse(401, 'not_recognised'));
  await openSwitcher([omar]);

  await submitCode('XY34KM');

  expect(await screen.findByText('Code or phone not recognised')).toBeOnTheScreen();
  expect(screen.getByLabelText('Student code')).toHaveDisplayValue('XY34KM');
});

it('unlinks a removed child and shows the next one', async () => {
  await openSwitcher();

  await removeOmar();

  expect(await screen.findByText('Quiz of laila')).toBeOnTheScreen();
  expect(fakeApi.getRequests('DELETE /auth/children/{studentId}')).toMatchObject([
    { params: { studentId: 'omar' } },
  ]);
});

it('removes nobody when the confirmation is declined', async () => {
  await openSwitcher([omar, laila], createFakeServices({ confirmsDialogs: false }));

  await removeOmar();

  expect(fakeApi.getRequests('DELETE /auth/children/{studentId}')).toEqual([]);
});

it('keeps the child and says why when the removal fails', async () => {
  const { services } = await openSwitcher();
  await setOnline(services, false);

  await removeOmar();

  await waitFor(() => expect(services.dialogs.lastAlert?.message).toBe('No connection'));
  expect(screen.getByRole('button', { name: 'Remove Omar · Maths' })).toBeOnTheScreen();
});

it('signs out when the last child is removed', async () => {
  await renderApp({ students: [omar] });
  await pressButton(/Switch child/);

  await removeOmar();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
