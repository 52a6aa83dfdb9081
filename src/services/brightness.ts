import { getBrightnessAsync, setBrightnessAsync } from 'expo-brightness';

import type { Brightness } from './types';

const FULL_BRIGHTNESS = 1;

export function createBrightness(): Brightness {
  // iOS keeps an app's brightness until the device locks, so the app restores the level itself.
  let previousLevel: number | null = null;
  let lastOperation = Promise.resolve();

  // Operations run in call order. Otherwise a quick `restore` could precede the `raise` it undoes.
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    raise: () =>
      enqueueOperation(async () => {
        previousLevel ??= await getBrightnessAsync();
        await setBrightnessAsync(FULL_BRIGHTNESS);
      }),
    restore: () =>
      enqueueOperation(async () => {
        if (previousLevel === null) return;
        await setBrightnessAsync(previousLevel);
        previousLevel = null;
      }),
  };
}
