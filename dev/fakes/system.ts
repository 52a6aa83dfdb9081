import { createObservableValue } from '../../src/services/observableValue';
import type {
  AppLifecycle,
  Clock,
  IdGenerator,
  LayoutDirection,
  Locale,
  NetworkStatus,
} from '../../src/services/types';

export interface FakeNetworkStatus extends NetworkStatus {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkStatus(isOnline: boolean): FakeNetworkStatus {
  const { get, set, subscribe } = createObservableValue(isOnline);
  return { isOnline: get, setOnline: set, subscribe };
}

export interface FakeAppLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const { get, set, subscribe } = createObservableValue(true);
  return { isForeground: get, setForeground: set, subscribe };
}

export interface FakeClock extends Clock {
  /** Moves the wall clock alone, as device sleep or a change in Settings does. */
  shiftWallTime(milliseconds: number): void;
}

/** Follows the global clocks, so Jest's fake timers drive it. */
export function createFakeClock(): FakeClock {
  let wallTimeOffset = 0;
  return {
    getWallTime: () => Date.now() + wallTimeOffset,
    getMonotonicTime: () => performance.now(),
    shiftWallTime(milliseconds) {
      wallTimeOffset += milliseconds;
    },
  };
}

export interface FakeLocale extends Locale {
  reloadCount: number;
}

export function createFakeLocale(language: string, direction: LayoutDirection): FakeLocale {
  let activeDirection = direction;
  let storedDirection = direction;
  const locale: FakeLocale = {
    reloadCount: 0,
    getDeviceLanguage: () => language,
    getLayoutDirection: () => activeDirection,
    setLayoutDirection(newDirection) {
      storedDirection = newDirection;
    },
    async reloadApp() {
      activeDirection = storedDirection;
      locale.reloadCount += 1;
    },
  };
  return locale;
}

export function createFakeIdGenerator(): IdGenerator {
  let idCount = 0;
  return {
    generateUuid() {
      idCount += 1;
      return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
    },
  };
}
