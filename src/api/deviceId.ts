import type { Services } from '../services/types';
import { createStoredValue } from '../utils/storedValue';

const FORMAT_VERSION = 1;

/** The id of this install, by which the server counts failed sign-ins. */
export async function getDeviceId({ storage, ids }: Services): Promise<string> {
  const storedId = createStoredValue<string>(storage, 'hessa.deviceId', FORMAT_VERSION);
  const existingId = await storedId.read();
  if (existingId !== null) return existingId;

  const deviceId = ids.generateUuid();
  await storedId.write(deviceId);
  return deviceId;
}
