import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeList } from '../../../components/contactPreview/ChangeList';
import { ContactPreviewRow } from '../../../components/contactPreview/ContactPreviewRow';
import { listValueChanges, type ValueChange } from '../../../domain/deviceSync/listValueChanges';
import type { FieldChange } from '../../../domain/merge/mergeContact';
import { getDisplayName } from '../../../domain/names';
import { formatDisplayName, formatLabel, formatPhone } from '../../../i18n/formatValues';
import { Badge } from '../../../ui/Badge';
import type { Tone } from '../../../ui/theme/colors';
import type { PreviewItem } from '../services/previewItems';

const TONE_BY_ACTION: Record<PreviewItem['action'], Tone> = {
  add: 'success',
  update: 'primary',
  deviceOnly: 'warning',
  remove: 'danger',
  keep: 'indigo',
};

function describeLabelChange({ labels, ...change }: ValueChange): FieldChange {
  if (!labels) return change;
  const oldLabel = formatLabel(labels.oldLabel || 'other');
  const newLabel = formatLabel(labels.newLabel || 'other');
  return { ...change, oldValue: oldLabel, newValue: `${newLabel} • ${formatPhone(change.newValue)}` };
}

export function PreviewItemRow({ item: { action, contact, target } }: { item: PreviewItem }): ReactNode {
  const { t } = useTranslation();
  const actionLabel = t(`deviceContacts.preview.badges.${action}`);
  return (
    <>
      <ContactPreviewRow
        contact={contact}
        trailing={<Badge tone={TONE_BY_ACTION[action]} label={actionLabel} />}
        accessibilityLabel={`${formatDisplayName(getDisplayName(contact))}, ${actionLabel}`}
      />
      {target && <ChangeList changes={listValueChanges(contact, target).map(describeLabelChange)} />}
    </>
  );
}
