import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateSettings } from '../../../services/settings';
import { useServices } from '../../../store/services';
import { useSettings } from '../../../store/settings';
import { Card } from '../../../ui/Card';
import { IconCircle } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { useSheets } from '../../../ui/sheets/useSheets';
import { SwitchRow } from '../../../ui/SwitchRow';
import { useAction } from '../../../ui/useAction';

const RETENTION_DAY_COUNTS = [7, 30, 90, 365];

export function ProtectionCard(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { deleteProtection, trashRetentionDays } = useSettings();
  const { askConfirmation, chooseOption } = useSheets();
  const setProtection = useAction((isOn: boolean) => updateSettings(services, { deleteProtection: isOn }));

  const changeRetention = useAction(async () => {
    const dayCount = await chooseOption({
      title: t('settings.retention'),
      selectedValue: trashRetentionDays,
      options: RETENTION_DAY_COUNTS.map((count) => ({ value: count, label: t('settings.dayCount', { count }) })),
    });
    if (dayCount === undefined) return;
    // A shorter period purges Trash at once.
    const isConfirmed =
      dayCount >= trashRetentionDays ||
      (await askConfirmation({
        icon: 'auto-delete',
        tone: 'danger',
        title: t('settings.shortenRetentionTitle', { count: dayCount }),
        message: t('settings.shortenRetentionMessage'),
        confirmLabel: t('common.change'),
      }));
    if (isConfirmed) await updateSettings(services, { trashRetentionDays: dayCount });
  });

  return (
    <Card>
      <SwitchRow
        leading={<IconCircle name="verified-user" tone="success" />}
        title={t('settings.deleteProtection')}
        subtitle={t('settings.deleteProtectionCaption')}
        isOn={deleteProtection}
        onChange={setProtection.run}
      />
      <Row
        leading={<IconCircle name="auto-delete" tone="danger" />}
        title={t('settings.retention')}
        subtitle={t('settings.dayCount', { count: trashRetentionDays })}
        hasChevron
        onPress={changeRetention.run}
      />
    </Card>
  );
}
