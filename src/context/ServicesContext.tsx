import { createContext, type ReactNode, useMemo } from 'react';

import type { Services } from '../services/types';
import { useRequiredContext } from './useRequiredContext';

/** What an entry point passes to the app. */
export interface AppEnvironment {
  services: Services;
  /** The server's address, without a trailing slash. */
  apiUrl: string;
}

const ServicesContext = createContext<AppEnvironment | null>(null);

export function ServicesProvider({
  services,
  apiUrl,
  children,
}: AppEnvironment & { children: ReactNode }) {
  const environment = useMemo(() => ({ services, apiUrl }), [services, apiUrl]);
  return <ServicesContext value={environment}>{children}</ServicesContext>;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesProvider').services;
}

export function useApiUrl(): string {
  return useRequiredContext(ServicesContext, 'ServicesProvider').apiUrl;
}
