import type { PropsWithChildren } from 'react';

import { ForcedLightContext } from '../hooks/useTheme';

/** Keeps its children light in dark mode, for content that is scanned, saved or shared. */
export function LightTheme({ children }: PropsWithChildren) {
  return <ForcedLightContext value>{children}</ForcedLightContext>;
}
