import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showTab, useAppNavigation } from '../../../navigation/navigation';
import { useReminderSettings } from '../../../store/birthdays';
import { useServices } from '../../../store/services';
import { useToasts } from '../../../ui/toasts/ToastProvider';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { createReminderScheduler } from '../services/reminderScheduler';

/** Keeps the pending notifications equal to the reminders, and opens the list when one is tapped. */
export function BirthdaysLifecycle(): ReactNode {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const { showErrorToast } = useToasts();
  const { data: settings } = useReminderSettings();
  const { refetch: refetchPermission } = useNotificationPermission();
  const [scheduler] = useState(() => createReminderScheduler(services));
  const { database, notifications, system } = services;

  const reportOutcome = useCallback(
    (reconciliation: Promise<void>) => {
      void reconciliation.catch(() => showErrorToast(t('birthdays.schedulingFailed'))).then(() => refetchPermission());
    },
    [refetchPermission, showErrorToast, t],
  );

  useEffect(() => {
    if (settings) reportOutcome(scheduler.refreshReminders());
  }, [reportOutcome, scheduler, settings, i18n.language]);

  useEffect(
    () => system.onForeground(() => reportOutcome(scheduler.refreshReminders())),
    [reportOutcome, scheduler, system],
  );

  useEffect(
    () => database.onCommit(() => reportOutcome(scheduler.handleCommit())),
    [database, reportOutcome, scheduler],
  );

  useEffect(
    () => notifications.onNotificationOpened(() => showTab(navigation, 'More', { screen: 'Birthdays' })),
    [navigation, notifications],
  );

  return null;
}
