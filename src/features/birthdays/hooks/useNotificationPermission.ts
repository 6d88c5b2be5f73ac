import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { NotificationPermission } from '../../../platform/notifications';
import { useServices } from '../../../store/services';
import { getNotificationPermission } from '../services/notificationPermission';

/** `BirthdaysLifecycle` refetches it after each reconciliation, which includes each return to the foreground. */
export function useNotificationPermission(): UseQueryResult<NotificationPermission> {
  const services = useServices();
  return useQuery({ queryKey: ['notificationPermission'], queryFn: () => getNotificationPermission(services) });
}
