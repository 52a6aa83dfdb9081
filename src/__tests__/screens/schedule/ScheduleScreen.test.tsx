import { act, screen, waitFor } from '@testing-library/react-native';

import { ScheduleScreen } from '../../../screens/schedule/ScheduleScreen';
import type { WeekSchedule } from '../../../screens/schedule/types';
import { pressButton } from '../../support/appActions';
import { createClass } from '../../support/factories';
import { createErrorResponse, fakeApi } from '../../support/fakeApi';
import {
  getLastNavigation,
  type RenderOptions,
  renderWithProviders,
} from '../../support/renderWithProviders';
import {
  createScheduledExam,
  createWeekSchedule,
  SCHEDULE_ROUTE,
} from '../../support/scheduleFactories';

const SUBSCRIPTION_ROUTE = 'POST /students/{studentId}/calendar-subscription';
const CLASS_TIME = '5:00 – 6:30 PM';

async function renderSchedule(schedule: Partial<WeekSchedule>, options?: RenderOptions) {
  fakeApi.on(SCHEDULE_ROUTE, ({ query }) =>
    createWeekSchedule({ ...schedule, weekStart: query.weekStart }),
  );
  return renderWithProviders(<ScheduleScreen />, options);
}

describe('the week', () => {
  it('opens on the week of today, from Saturday', async () => {
    await renderSchedule({ classes: [createClass()] });

    expect(await screen.findByLabelText('Today · Monday 11 January')).toBeOnTheScreen();
    expect(screen.getByText('9 – 15 January')).toBeOnTheScreen();
  });

  it('opens on the week of the date parameter', async () => {
    await renderSchedule({ classes: [createClass()] }, { params: { date: '2027-01-22' } });

    expect(await screen.findByLabelText('Saturday 16 January')).toBeOnTheScreen();
  });

  it.each([
    ['Next week', 'Saturday 16 January'],
    ['Previous week', 'Saturday 2 January'],
  ])('loads another week on "%s"', async (buttonName, expectedDay) => {
    await renderSchedule({ classes: [createClass()] });

    await pressButton(buttonName);

    expect(await screen.findByLabelText(expectedDay)).toBeOnTheScreen();
  });

  it('returns to the current week', async () => {
    await renderSchedule({ classes: [createClass()] }, { params: { date: '2027-03-01' } });

    await pressButton('Back to this week');

    expect(await screen.findByLabelText('Saturday 9 January')).toBeOnTheScreen();
  });

  it('says when a week has no classes', async () => {
    await renderSchedule({});

    expect(await screen.findByText('No classes this week')).toBeOnTheScreen();
  });

  it('says when a week is not cached and the phone is offline', async () => {
    const { services } = await renderSchedule({});
    await screen.findByText('No classes this week');
    act(() => services.network.setOnline(false));

    await pressButton('Previous week');

    expect(await screen.findByText("This week isn't saved on your phone yet.")).toBeOnTheScreen();
  });
});

describe('classes', () => {
  it('shows each of several classes on one day', async () => {
    const morningClass = createClass({ slotId: 'slot-2', startTime: '09:00', endTime: '10:00' });

    await renderSchedule({ classes: [morningClass, createClass()] });

    const cells = await screen.findAllByRole('button', { name: /^Class, Monday 11 January/ });
    expect(cells).toHaveLength(2);
  });

  it('strikes a cancelled class through, with its reason', async () => {
    const cancelledClass = createClass({ status: 'cancelled', reason: 'Teacher is travelling' });

    await renderSchedule({ classes: [cancelledClass] });

    expect(await screen.findByText('Teacher is travelling')).toBeOnTheScreen();
    expect(screen.getByText(CLASS_TIME)).toHaveStyle({ textDecorationLine: 'line-through' });
  });

  it('labels a make-up class', async () => {
    await renderSchedule({ classes: [createClass({ status: 'makeup', slotId: null })] });

    expect(await screen.findByText('Make-up')).toBeOnTheScreen();
  });

  it('names a cancelled class in Arabic', async () => {
    await renderSchedule({ classes: [createClass({ status: 'cancelled' })] }, { language: 'ar' });

    expect(await screen.findByRole('button', { name: /^ملغاة، .*11 يناير/ })).toBeOnTheScreen();
  });
});

describe('exams', () => {
  it('flags the day of an exam', async () => {
    await renderSchedule({ exams: [createScheduledExam()] });

    const flagLabel = 'Exam on Tuesday 12 January: Quadratic equations';
    expect(await screen.findByLabelText(flagLabel)).toBeOnTheScreen();
  });

  it("shows the opening time in the teacher's time zone", async () => {
    await renderSchedule({ exams: [createScheduledExam({ opensAt: '2027-01-12T08:00:00Z' })] });

    expect(await screen.findByText(/Tue 12 Jan, 10:00 AM/)).toBeOnTheScreen();
  });

  it('opens Exams for a student', async () => {
    await renderSchedule({ exams: [createScheduledExam()] }, { role: 'student' });

    await pressButton(/Quadratic equations/);

    expect(getLastNavigation().name).toBe('Exams');
  });
});

describe('Add to Calendar', () => {
  it("opens the student's feed as a webcal link", async () => {
    fakeApi.on(SUBSCRIPTION_ROUTE, ({ params }) => ({ path: `/calendar/${params.studentId}.ics` }));
    const { services } = await renderSchedule({});

    await pressButton('Add to Calendar');

    await waitFor(() =>
      expect(services.links.openedUrls).toEqual(['webcal://api.test/calendar/student-1.ics']),
    );
  });

  it('shows an error and opens nothing when the request fails', async () => {
    fakeApi.on(SUBSCRIPTION_ROUTE, createErrorResponse(503, 'unavailable'));
    const { services } = await renderSchedule({});

    await pressButton('Add to Calendar');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(services.links.openedUrls).toEqual([]);
  });
});
