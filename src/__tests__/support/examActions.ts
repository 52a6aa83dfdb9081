import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSummary } from './factories';
import { fakeApi } from './fakeApi';
import { renderApp } from './renderApp';
import type { RenderOptions } from './renderWithProviders';

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Takes no time on Jest's clock, unlike `userEvent`. A sheet's button precedes the footer's. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const [control] = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(control!));
}

export function renderStudentApp(options: RenderOptions & { isSignedIn?: boolean } = {}) {
  fakeApi.on('GET /students/{studentId}/summary', createSummary());
  return renderApp({ role: 'student', ...options });
}

/** Renders the whole app, and starts the exam that `serveExams` offers. */
export async function startExamInApp(options?: RenderOptions) {
  const view = await renderStudentApp(options);
  fireEvent.press(await screen.findByTestId('tab-Exams'));
  await pressControl('Start exam');
  await pressControl('Start now');
  await screen.findByRole('button', { name: 'Leave exam' });
  return view;
}

export async function submitExam() {
  await pressControl(/^Question 3/);
  await pressControl('Submit');
  await pressControl('Submit');
}
