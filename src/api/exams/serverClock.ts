import { createStoredValue } from '../../services/storedValue';
import type { Services } from '../../services/types';
import { REQUEST_TIMEOUT_MS } from '../client';

/** The largest difference between the two device clocks' changes that is not a jump. */
const JUMP_THRESHOLD_MS = 2000;

interface ClockReading {
  wallTime: number;
  monotonicTime: number;
}

interface StoredEstimate {
  serverTime: number;
  wallTime: number;
}

export type ServerClock = ReturnType<typeof createServerClock>;

/** Estimates the server's time, in milliseconds since the Unix epoch. */
export function createServerClock({ clock, storage }: Pick<Services, 'clock' | 'storage'>) {
  const stored = createStoredValue<StoredEstimate>(storage, 'hessa.serverTime');
  let lastReading = readClocks();
  let serverTime = lastReading.wallTime;
  let isConfirmed = false;

  function readClocks(): ClockReading {
    return { wallTime: clock.getWallTime(), monotonicTime: clock.getMonotonicTime() };
  }

  // The monotonic clock stops while the device sleeps, and the user can set the wall clock back.
  // The larger of the two changes is right in both cases.
  function getChangeSince(reading: ClockReading) {
    const now = readClocks();
    const wallChange = now.wallTime - reading.wallTime;
    const monotonicChange = now.monotonicTime - reading.monotonicTime;
    return {
      now,
      elapsedMs: Math.max(wallChange, monotonicChange),
      hasJumped: Math.abs(wallChange - monotonicChange) > JUMP_THRESHOLD_MS,
    };
  }

  function setEstimate(time: number, reading: ClockReading): void {
    serverTime = time;
    lastReading = reading;
    stored.write({ serverTime, wallTime: reading.wallTime }).catch(console.warn);
  }

  return {
    getTime: (): number => serverTime + getChangeSince(lastReading).elapsedMs,

    /** False after a launch or a jump of the wall clock, until the server sends its time. */
    isConfirmed: (): boolean => isConfirmed && !getChangeSince(lastReading).hasJumped,

    /** Continues from the stored estimate. Only the wall clock runs while the app is closed. */
    async restore(): Promise<void> {
      const estimate = await stored.read().catch(() => null);
      if (!estimate || isConfirmed) return;
      lastReading = readClocks();
      serverTime = estimate.serverTime + Math.max(0, lastReading.wallTime - estimate.wallTime);
    },

    advance(): void {
      const { now, elapsedMs, hasJumped } = getChangeSince(lastReading);
      if (hasJumped) isConfirmed = false;
      setEstimate(serverTime + elapsedMs, now);
    },

    /** Resolves to the body of `request`, after resetting the estimate to its `serverTime`. */
    async resetFrom<Body extends { serverTime: string }>(request: Promise<Body>): Promise<Body> {
      const requestReading = readClocks();
      const body = await request;
      const { now, elapsedMs } = getChangeSince(requestReading);
      // A response can outlast the timeout only in a suspended app, and its time is then stale.
      if (elapsedMs <= REQUEST_TIMEOUT_MS) {
        isConfirmed = true;
        setEstimate(Date.parse(body.serverTime), now);
      }
      return body;
    },
  };
}
