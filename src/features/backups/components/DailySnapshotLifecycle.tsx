import { useEffect, type ReactNode } from 'react';
import { useServices } from '../../../store/services';
import { scheduleDailySnapshots } from '../services/scheduleDailySnapshots';

export function DailySnapshotLifecycle(): ReactNode {
  const services = useServices();
  useEffect(() => scheduleDailySnapshots(services), [services]);
  return null;
}
