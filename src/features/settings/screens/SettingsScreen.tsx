import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReminderSettingsCard } from '../../../components/birthdays/ReminderSettingsCard';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { Screen, ScrollBody } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { DuplicateKeysCard } from '../components/DuplicateKeysCard';
import { GeneralCard } from '../components/GeneralCard';
import { ProtectionCard } from '../components/ProtectionCard';
import { SupportCard } from '../components/SupportCard';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <ScrollBody>
        <Section title={t('settings.protection')}>
          <ProtectionCard />
        </Section>
        <Section title={t('settings.reminders')}>
          <ReminderSettingsCard />
        </Section>
        <Section title={t('settings.duplicates')}>
          <DuplicateKeysCard />
        </Section>
        <Section title={t('settings.general')}>
          <GeneralCard />
        </Section>
        <SupportCard />
      </ScrollBody>
    </Screen>
  );
}
