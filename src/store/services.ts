import { createContext } from 'react';
import type { PlatformAdapters } from '../platform/adapters';
import type { ServiceContext } from '../services/context';
import { useRequiredContext } from '../ui/useRequiredContext';

export type AppServices = ServiceContext & PlatformAdapters;

export const ServicesContext = createContext<AppServices | null>(null);

/** Returns the value that services take as their `context` parameter. */
export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
