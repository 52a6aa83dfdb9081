import { useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { usePeriodicSync } from './usePeriodicSync';

/** The wall time, renewed often enough for labels such as "5 min ago" and "Today". */
export function useCurrentTime(): number {
  const { clock } = useServices();
  const [currentTime, setCurrentTime] = useState(() => clock.getWallTime());
  usePeriodicSync(() => setCurrentTime(clock.getWallTime()));
  return currentTime;
}
