import { randomUUID } from 'node:crypto';

import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';

import { shiftDate } from '../../src/utils/dates';
import { listAllPages } from '../teacherClient';
import type { Action, ActionContext } from './action';

const SEARCHED_DAY_COUNT = 365;

async function findNextClass({ api, student: { groupId }, now }: ActionContext) {
  const slots = await listAllPages((cursor) =>
    api.GET('/teacher/slots', { params: { query: { groupId, cursor } } }),
  );
  const exceptions = await listAllPages((cursor) =>
    api.GET('/teacher/class-exceptions', { params: { query: { groupId, cursor } } }),
  );
  slots.sort((first, second) => first.startTime.localeCompare(second.startTime));

  for (let dayOffset = 0; dayOffset < SEARCHED_DAY_COUNT; dayOffset += 1) {
    const date = shiftDate(now.date, dayOffset);
    const slot = slots.find(
      ({ id, weekday, startTime }) =>
        weekday === getDay(parseISO(date)) &&
        (dayOffset > 0 || startTime > now.time) &&
        !exceptions.some((exception) => exception.slotId === id && exception.date === date),
    );
    if (slot) return { slot, date };
  }
  throw new Error("The student's group has no class to cancel.");
}

export const cancelClass: Action = {
  parameters: ['reason'],
  description: "Cancel the group's next weekly class",
  async run(context, reason = 'Teacher is unwell') {
    const { slot, date } = await findNextClass(context);
    await context.api.PUT('/teacher/class-exceptions/{exceptionId}', {
      params: { path: { exceptionId: randomUUID() } },
      body: { type: 'cancelled', slotId: slot.id, date, reason },
    });
    return `Cancelled the class of ${date} at ${slot.startTime}.`;
  },
};
