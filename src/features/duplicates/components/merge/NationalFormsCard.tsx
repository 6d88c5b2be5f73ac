import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contact } from '../../../../domain/contact';
import { listNationalForms } from '../../../../domain/duplicates/mergeRules';
import { formatPhone } from '../../../../i18n/formatValues';
import { Card } from '../../../../ui/Card';
import { SwitchRow } from '../../../../ui/SwitchRow';

interface NationalFormsCardProps {
  members: readonly Contact[];
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Offers to drop the national form of a number. It renders nothing unless `members` have one in both forms. */
export function NationalFormsCard({ members, isOn, onChange }: NationalFormsCardProps): ReactNode {
  const { t } = useTranslation();
  const numbers = listNationalForms(members).map(formatPhone).join(' · ');
  if (!numbers) return null;
  return (
    <Card>
      <SwitchRow
        title={t('duplicates.merge.internationalOnly')}
        subtitle={t('duplicates.merge.droppedNumbers', { numbers })}
        isOn={isOn}
        onChange={onChange}
      />
    </Card>
  );
}
