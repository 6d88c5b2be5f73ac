import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DAYS_BEFORE_OPTIONS, type ReminderSettings } from '../../domain/reminders/reminderSettings';
import { describeError } from '../../i18n/describeError';
import { updateReminderSettings } from '../../services/reminderSettings';
import { useReminderSettings } from '../../store/birthdays';
import { useServices } from '../../store/services';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { IconCircle } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { useSheets } from '../../ui/sheets/useSheets';
import { SkeletonRow } from '../../ui/Skeleton';
import { useAppColorScheme } from '../../ui/theme/theme';
import { useAction } from '../../ui/useAction';
import { formatDaysBefore } from './formatBirthdays';

export function ReminderSettingsCard(): ReactNode {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const colorScheme = useAppColorScheme();
  const { chooseOption } = useSheets();
  const { data: settings, error, refetch } = useReminderSettings();
  const { TimePicker } = services.views;

  async function saveChanges(changes: Partial<ReminderSettings>): Promise<void> {
    await updateReminderSettings(services, changes);
    await refetch();
  }
  const changeTime = useAction((time: string) => saveChanges({ time }));
  const chooseDaysBefore = useAction(async () => {
    const daysBefore = await chooseOption({
      title: t('birthdays.settings.daysBefore'),
      options: DAYS_BEFORE_OPTIONS.map((value) => ({ value, label: formatDaysBefore(value) })),
      selectedValue: settings?.daysBefore,
    });
    if (daysBefore !== undefined) await saveChanges({ daysBefore });
  });

  if (error) {
    const retryAction = { label: t('common.retry'), onPress: (): void => void refetch() };
    return <Banner tone="danger" message={describeError(error)} action={retryAction} />;
  }
  if (!settings) {
    return (
      <Card>
        <SkeletonRow />
        <SkeletonRow />
      </Card>
    );
  }
  return (
    <Card>
      <Row
        leading={<IconCircle name="schedule" tone="purple" />}
        title={t('birthdays.settings.time')}
        trailing={
          <TimePicker
            value={settings.time}
            accessibilityLabel={t('birthdays.settings.timeLabel')}
            languageTag={i18n.language}
            colorScheme={colorScheme}
            onChange={changeTime.run}
          />
        }
      />
      <Row
        leading={<IconCircle name="notifications" tone="purple" />}
        title={t('birthdays.settings.daysBefore')}
        subtitle={formatDaysBefore(settings.daysBefore)}
        hasChevron
        onPress={chooseDaysBefore.run}
      />
    </Card>
  );
}
