import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** Navigates from outside a screen, as a tap on a push does. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
