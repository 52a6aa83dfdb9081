const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

/** The student is warned once fewer seconds than this remain. */
export const WARNING_SECONDS = 60;

export function getRemainingSeconds(deadline: string, serverTime: number): number {
  return Math.max(0, Math.ceil((Date.parse(deadline) - serverTime) / 1000));
}

/** The minutes that an attempt started at `serverTime` would last. Zero once the exam closes. */
export function getAvailableMinutes(
  exam: { durationMin: number; closesAt: string },
  serverTime: number,
): number {
  const remainingSeconds = getRemainingSeconds(exam.closesAt, serverTime);
  if (remainingSeconds === 0) return 0;
  const remainingMinutes = Math.max(1, Math.round(remainingSeconds / SECONDS_PER_MINUTE));
  return Math.min(exam.durationMin, remainingMinutes);
}

/** `mm:ss`, or `h:mm:ss` from one hour. */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / SECONDS_PER_HOUR);
  const minutes = Math.floor((totalSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
  const seconds = totalSeconds % SECONDS_PER_MINUTE;
  const text = [minutes, seconds].map((part) => String(part).padStart(2, '0')).join(':');
  return hours > 0 ? `${hours}:${text}` : text;
}
