import { useEffect } from 'react';
import { useServices } from '../../../store/services';
import { failInterruptedTransfers } from '../services/sentHistory';

export function TransferLifecycle(): null {
  const services = useServices();
  useEffect(() => {
    // After a failure, the next launch tries again.
    failInterruptedTransfers(services).catch(() => undefined);
  }, [services]);
  return null;
}
