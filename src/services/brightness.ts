import { getBrightnessAsync, setBrightnessAsync } from 'expo-brightness';

import { createSerialQueue } from './serialQueue';
import type { Brightness } from './types';

const FULL_BRIGHTNESS = 1;

export function createBrightness(): Brightness {
  // iOS keeps an app's brightness until the device locks, so the app restores the level itself.
  let previousLevel: number | null = null;
  // Operations run in call order. Otherwise a quick `restore` could precede the `raise` it undoes.
  const enqueueOperation = createSerialQueue();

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
