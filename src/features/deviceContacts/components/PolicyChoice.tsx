import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeviceOnlyPolicy } from '../../../domain/deviceSync/planDeviceWrite';
import { Card } from '../../../ui/Card';
import { ChoiceRow } from '../../../ui/ChoiceRow';
import { Section } from '../../../ui/Section';
import type { DeviceWritePreview } from '../services/previewDeviceWrite';

interface PolicyChoiceProps {
  preview: DeviceWritePreview;
  replaceLabel: string;
  policy: DeviceOnlyPolicy | null;
  onChange: (policy: DeviceOnlyPolicy) => void;
}

export function PolicyChoice({
  preview: { book, planByPolicy },
  replaceLabel,
  policy,
  onChange,
}: PolicyChoiceProps): ReactNode {
  const { t } = useTranslation();
  const count = planByPolicy.replace.removals.length;
  const hasDeviceOnlyValues = planByPolicy.keep.keptRecords.length > count;

  function getTitle(): string {
    if (count === 0) return t('deviceContacts.policy.details');
    return t(hasDeviceOnlyValues ? 'deviceContacts.policy.contactsAndDetails' : 'deviceContacts.policy.contacts', {
      count,
    });
  }

  return (
    <Section title={getTitle()}>
      <Card>
        <ChoiceRow
          role="radio"
          title={replaceLabel}
          subtitle={t('deviceContacts.policy.replaceHint')}
          isChecked={policy === 'replace'}
          onPress={() => onChange('replace')}
        />
        <ChoiceRow
          role="radio"
          title={t('deviceContacts.policy.keep')}
          subtitle={t('deviceContacts.policy.keepHint', { name: book.name })}
          isChecked={policy === 'keep'}
          onPress={() => onChange('keep')}
        />
      </Card>
    </Section>
  );
}
