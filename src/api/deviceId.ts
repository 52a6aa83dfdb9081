import { createStoredValue } from '../services/storedValue';
import type { Services } from '../services/types';

/** The id of this install, by which the server counts failed sign-ins. */
export async function getDeviceId({ storage, ids }: Services): Promise<string> {
  const storedId = createStoredValue<string>(storage, 'hessa.deviceId');
  const existingId = await storedId.read();
  if (existingId !== null) return existingId;

  const deviceId = ids.generateUuid();
  await storedId.write(deviceId);
  return deviceId;
}
