import { screen, waitFor } from '@testing-library/react-native';

import { createSessionStore } from '../../context/sessionStore';
import { getStoredText, returnToForeground, setOnline } from '../support/appActions';
import { createGrade, createStudent, createSummary } from '../support/factories';
import { createErrorResponse, fakeApi } from '../support/fakeApi';
import { renderApp } from '../support/renderApp';

const omar = createStudent({ id: 'omar', fullName: 'Omar Hassan' });
const laila = createStudent({ id: 'laila', fullName: 'Laila Hassan' });

function answerSummaries(inactiveStudentId?: string) {
  fakeApi.on('GET /students/{studentId}/summary', ({ params: { studentId } }) =>
    studentId === inactiveStudentId
      ? createErrorResponse(403, 'inactive', { studentId })
      : createSummary({ latestGrade: createGrade({ title: `Quiz of ${studentId}` }) }),
  );
}

async function renderHome(students = [omar, laila]) {
  answerSummaries();
  const { services } = await renderApp({ students });
  await screen.findByText('Quiz of omar');
  return services;
}

it('shows the next child when a request says that the code is inactive', async () => {
  const services = await renderHome();
  answerSummaries('omar');

  await returnToForeground(services);

  expect(await screen.findByText('Quiz of laila')).toBeOnTheScreen();
});

it('names the child whose code is no longer active, once', async () => {
  const services = await renderHome();
  answerSummaries('omar');
  fakeApi.on('GET /students', { items: [laila], inactiveIds: ['omar'] });

  await returnToForeground(services);

  await screen.findByText('Quiz of laila');
  expect(services.dialogs.alerts).toMatchObject([
    { title: 'This code is no longer active', message: expect.stringContaining('Omar Hassan') },
  ]);
});

it('deletes the stored records of an inactive student', async () => {
  const services = await renderHome();
  await waitFor(() => expect(getStoredText(services.storage)).toContain('Quiz of laila'));
  fakeApi.on('GET /students', { items: [omar], inactiveIds: ['laila'] });

  await returnToForeground(services);

  await waitFor(() => expect(getStoredText(services.storage)).not.toMatch(/Quiz of laila|Laila/));
});

it('signs out when the last code becomes inactive', async () => {
  const services = await renderHome([omar]);
  answerSummaries('omar');

  await returnToForeground(services);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.getByText('This code is no longer active')).toBeOnTheScreen();
});

it('signs out when the session has expired', async () => {
  const services = await renderHome();
  fakeApi.on('GET /students', createErrorResponse(401, 'session_expired'));

  await returnToForeground(services);

  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});

it('stays signed in, with the cached cards, when the server fails', async () => {
  const services = await renderHome();
  fakeApi.on('GET /students', createErrorResponse(503, 'unavailable'));
  fakeApi.on('GET /students/{studentId}/summary', createErrorResponse(503, 'unavailable'));

  await returnToForeground(services);

  await screen.findByText(/Last updated/);
  expect(screen.getByText('Quiz of omar')).toBeOnTheScreen();
});

it('takes in a child whom the server linked although its response was lost', async () => {
  const services = await renderHome([omar]);
  fakeApi.on('GET /students', { items: [omar, laila], inactiveIds: [] });

  await returnToForeground(services);

  await waitFor(async () => {
    const stored = await createSessionStore(services).readCurrentSession();
    expect(stored?.session.studentIds).toEqual(['omar', 'laila']);
  });
  expect(screen.getByText('Quiz of omar')).toBeOnTheScreen();
});

it("deletes a removed child's records at launch if the app closed before it could", async () => {
  answerSummaries();
  const { services, unmount } = await renderApp({ students: [omar, laila] });
  await waitFor(() => expect(getStoredText(services.storage)).toContain('Quiz of laila'));
  unmount();
  const store = createSessionStore(services);
  const { session } = (await store.readCurrentSession())!;
  const selection = { studentId: 'omar', isFamily: false };
  await store.updateCurrentSession({ ...session, studentIds: ['omar'] }, selection);
  await setOnline(services, false);

  await renderApp({ services, isSignedIn: false });

  await waitFor(() => expect(getStoredText(services.storage)).not.toMatch(/Quiz of laila|Laila/));
});
