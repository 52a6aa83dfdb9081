import { expect, test } from '../support/captureFixtures';
import { createScheduleWriter } from '../support/schedule';
import { openTab, signInAsParent, signInAsStudent } from '../support/signIn';
import { addSampleWeek, createSampleStudent, longSampleText, sampleTexts } from './classSamples';

const SCHEDULE_URL = /\/students\/[^/]+\/schedule/;

test('schedule', async ({ page, context, capture, t, language }) => {
  const { teacher, student } = await createSampleStudent(sampleTexts[language]);
  await addSampleWeek(teacher, sampleTexts[language]);
  await signInAsParent(page, student);
  await openTab(page, 'Schedule');
  await expect(page.getByText(t('schedule.changes'))).toBeVisible();
  await capture('schedule');

  await page.getByRole('button', { name: t('schedule.nextWeek') }).click();
  await expect(page.getByText(t('schedule.changes'))).toBeHidden();
  await capture('schedule-next-week');
  const classLabel = new RegExp(`^${t('schedule.status.scheduled')}[,،] `);
  await page.getByRole('button', { name: classLabel }).first().click();
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.9 });
  await capture('schedule-class');
  await page.getByRole('button', { name: t('common.done') }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await context.setOffline(true);
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('schedule-offline');
  await page.getByRole('button', { name: t('schedule.nextWeek') }).click();
  await expect(page.getByText(t('schedule.weekNotCached'))).toBeVisible();
  await capture('schedule-not-cached');
});

test('schedule with long text and several classes a day', async ({ page, capture, t }) => {
  const { teacher, student } = await createSampleStudent(longSampleText);
  const schedule = createScheduleWriter(teacher);
  await addSampleWeek(teacher, longSampleText);
  await schedule.addWeeklyClass(schedule.getDate(0), { startTime: '10:30', endTime: '12:30' });
  await schedule.addExam(schedule.getDate(3), sampleTexts.ar.exam);
  await signInAsStudent(page, student);
  await openTab(page, 'Schedule');
  await expect(page.getByText(t('schedule.changes'))).toBeVisible();
  await capture('schedule-long');

  await page.getByRole('button', { name: t('schedule.addToCalendar') }).scrollIntoViewIfNeeded();
  await capture('schedule-long-end');
  await page
    .getByRole('button', { name: t('schedule.status.cancelled') })
    .first()
    .click();
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.9 });
  await capture('schedule-cancelled-class');
});

test('schedule that is empty, loading or failed', async ({ page, capture, t, teacher }) => {
  await signInAsParent(page, await teacher.createStudent());
  await openTab(page, 'Schedule');
  await expect(page.getByText(t('schedule.emptyTitle'))).toBeVisible();
  await capture('schedule-empty');

  const previousWeekButton = page.getByRole('button', { name: t('schedule.previousWeek') });
  await page.route(SCHEDULE_URL, (route) =>
    route.fulfill({ status: 503, json: { code: 'unavailable' } }),
  );
  await previousWeekButton.click();
  await expect(page.getByRole('heading', { name: t('common.loadFailedTitle') })).toBeVisible();
  await capture('schedule-error');

  // A handler that never answers keeps the read pending.
  await page.route(SCHEDULE_URL, () => {});
  await previousWeekButton.click();
  await capture('schedule-loading');
});
