import type { IconName } from '../../components/Icon';
import type { Tone } from '../../config/colors';
import type { ScheduledClass } from './types';

export const classAppearance: Record<ScheduledClass['status'], { tone: Tone; icon: IconName }> = {
  scheduled: { tone: 'primary', icon: 'time' },
  cancelled: { tone: 'danger', icon: 'close-circle' },
  makeup: { tone: 'success', icon: 'add-circle' },
};

/** Unique within a schedule, and unchanged when the class is cancelled. */
export function getClassKey({ date, slotId, exceptionId, status }: ScheduledClass): string {
  return `${date}/${status === 'makeup' ? exceptionId : slotId}`;
}

export function isUpcomingClass({ startsAt, status }: ScheduledClass, now: number): boolean {
  return status !== 'cancelled' && Date.parse(startsAt) > now;
}
