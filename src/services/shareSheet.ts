import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from './types';

export const shareSheet: ShareSheet = {
  shareImage: (uri) => shareAsync(uri, { UTI: 'public.png' }),
};
