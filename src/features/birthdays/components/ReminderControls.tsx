import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReminderSettingsCard } from '../../../components/birthdays/ReminderSettingsCard';
import { hasBirthdayWithoutReminder, listContactIdsWithoutReminder } from '../../../database/birthdays';
import { setRemindersEnabled } from '../../../services/contacts';
import { useDatabaseQuery } from '../../../store/queries';
import { useServices } from '../../../store/services';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/Section';
import { useToasts } from '../../../ui/toasts/ToastProvider';
import { useAction } from '../../../ui/useAction';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

export function ReminderControls(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { showToast } = useToasts();
  const { data: permission } = useNotificationPermission();
  const { data: canEnableMore } = useDatabaseQuery(['hasBirthdayWithoutReminder'], ({ database }) =>
    hasBirthdayWithoutReminder(database),
  );
  const openSettings = useAction(() => services.system.openAppSettings());
  const enableAll = useAction(async () => {
    const contactIds = await listContactIdsWithoutReminder(services.database);
    await setRemindersEnabled(services, contactIds, true);
    showToast(t('birthdays.enableAll.done'), { undo: () => setRemindersEnabled(services, contactIds, false) });
  });

  return (
    <>
      {permission === 'denied' && (
        <Banner
          tone="warning"
          icon="notifications-off"
          message={t('birthdays.permissionDenied')}
          action={{ label: t('common.openSettings'), onPress: openSettings.run }}
        />
      )}
      <Section title={t('birthdays.settings.title')}>
        <ReminderSettingsCard />
      </Section>
      {canEnableMore && (
        <Button
          variant="tonal"
          icon="notifications-active"
          label={t('birthdays.enableAll.action')}
          isBusy={enableAll.isRunning}
          onPress={enableAll.run}
        />
      )}
    </>
  );
}
