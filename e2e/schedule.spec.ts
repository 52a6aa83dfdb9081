import type { Page } from '@playwright/test';
import ICAL from 'ical.js';

import { getZonedDateTime } from '../src/utils/dates';
import { waitForOpenedUrl } from './support/device';
import { expect, test } from './support/fixtures';
import { createScheduleWriter } from './support/schedule';
import { openTab, signInAsParent, signInAsStudent } from './support/signIn';
import { CAIRO, createTeacher } from './support/teacher';

const NEXT_SATURDAY = 7;
const NEXT_FRIDAY = 13;
const AFTERNOON = { startTime: '16:00', endTime: '17:30' };

/** Returns the HTTP address of the feed that the app hands to Calendar. */
async function subscribeToFeed(page: Page) {
  await openTab(page, 'Schedule');
  await page.getByRole('button', { name: 'Add to Calendar' }).click();
  return (await waitForOpenedUrl(page)).replace(/^webcal:/, 'http:');
}

/** Reads the feed without a session, and with a parser that shares no code with the server. */
async function readFeedEvents(feedUrl: string) {
  const response = await fetch(feedUrl);
  const calendar = new ICAL.Component(ICAL.parse(await response.text()));
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { summary, startDate } = new ICAL.Event(component);
    const startsAt = startDate.toJSDate();
    const cairoTime = getZonedDateTime(startsAt.getTime(), CAIRO);
    return { summary, utcHour: startsAt.getUTCHours(), ...cairoTime };
  });
}

// The feed spans 31 weeks and Cairo's clocks change at least every 27, so this holds on any date.
test("the feed keeps a class at 16:00 on both sides of Cairo's clock change", async ({ page }) => {
  const teacher = await createTeacher({ timeZone: CAIRO });
  const schedule = createScheduleWriter(teacher);
  await schedule.addWeeklyClass(schedule.getDate(NEXT_FRIDAY), AFTERNOON);
  await signInAsParent(page, await teacher.createStudent());

  const events = await readFeedEvents(await subscribeToFeed(page));

  expect(new Set(events.map(({ time }) => time))).toEqual(new Set(['16:00']));
  expect(new Set(events.map(({ utcHour }) => utcHour))).toEqual(new Set([13, 14]));
});

test('the feed drops a class that is cancelled after subscribing', async ({ page, teacher }) => {
  const schedule = createScheduleWriter(teacher);
  const date = schedule.getDate(NEXT_FRIDAY);
  const slotId = await schedule.addWeeklyClass(date);
  await signInAsParent(page, await teacher.createStudent());
  const feedUrl = await subscribeToFeed(page);
  const earlierEvents = await readFeedEvents(feedUrl);

  await schedule.cancelClass(slotId, date);

  const events = await readFeedEvents(feedUrl);
  expect(events).toHaveLength(earlierEvents.length - 1);
  expect(events.map((event) => event.date)).not.toContain(date);
});

test("a student's feed lists make-up classes and exams", async ({ page, teacher }) => {
  const schedule = createScheduleWriter(teacher);
  const date = schedule.getDate(NEXT_SATURDAY);
  await schedule.addMakeUpClass(date, AFTERNOON);
  await schedule.addExam(date, 'Algebra; parts 1, 2');
  await signInAsStudent(page, await teacher.createStudent());

  const events = await readFeedEvents(await subscribeToFeed(page));

  expect(events).toMatchObject([
    { date, summary: 'Omar Hassan · Maths (make-up class)' },
    { date, summary: 'Exam: Algebra; parts 1, 2' },
  ]);
});

test('a parent reports an absence from an upcoming class', async ({ page, teacher }) => {
  const schedule = createScheduleWriter(teacher);
  await schedule.addWeeklyClass(schedule.getDate(NEXT_SATURDAY), AFTERNOON);
  await signInAsParent(page, await teacher.createStudent());
  await openTab(page, 'Schedule');
  await page.getByRole('button', { name: 'Next week' }).click();

  await page.getByRole('button', { name: /^Class, Saturday/ }).click();
  await page.getByRole('button', { name: 'Report an absence' }).click();

  const message = new URL(await waitForOpenedUrl(page)).searchParams.get('text');
  expect(message).toMatch(/Omar Hassan will be absent .* on Saturday \d+ \w+ at 4:00 PM/);
});
