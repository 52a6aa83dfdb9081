import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';

/** Stops the screen from locking while the calling component is mounted. */
export function useKeepAwake(): void {
  const { keepAwake } = useServices();

  useEffect(() => {
    keepAwake.activate().catch(console.warn);
    return () => void keepAwake.deactivate().catch(console.warn);
  }, [keepAwake]);
}
