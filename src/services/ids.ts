import { randomUUID } from 'expo-crypto';

import type { IdGenerator } from './types';

export const ids: IdGenerator = { generateUuid: randomUUID };
