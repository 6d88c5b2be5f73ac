import { useEffect, type ReactNode } from 'react';
import { sweepFiles } from '../services/sweepFiles';
import { useServices } from '../store/services';
import { FEATURES } from './features';

/** The work that follows the first screen. */
export function StartupTasks(): ReactNode {
  const services = useServices();

  useEffect(() => {
    // A failed sweep only leaves unused files for the next launch.
    sweepFiles(services).catch(() => undefined);
  }, [services]);

  return FEATURES.map(({ Lifecycle }, index) => Lifecycle && <Lifecycle key={index} />);
}
