import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ContactAvatar } from '../../../components/ContactAvatar';
import { ChangeLine } from '../../../components/contactPreview/ChangeLine';
import { ContactPreviewSheet } from '../../../components/contactPreview/ContactPreviewSheet';
import { listValueChanges, type ValueChange } from '../../../domain/deviceSync/listValueChanges';
import type { FieldChange } from '../../../domain/merge/mergeContact';
import { summarizeContact } from '../../../domain/names';
import { formatDisplayName, formatLabel, formatPhone } from '../../../i18n/formatValues';
import { Badge } from '../../../ui/Badge';
import { Row } from '../../../ui/Row';
import { useSheets } from '../../../ui/sheets/useSheets';
import type { Tone } from '../../../ui/theme/colors';
import { SPACING } from '../../../ui/theme/metrics';
import { useAction } from '../../../ui/useAction';
import type { PreviewItem } from '../services/previewItems';

const AVATAR_SIZE = 40;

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
  const { openSheet } = useSheets();
  const summary = summarizeContact({ ...contact, id: '' });
  const showFields = useAction(() => openSheet(() => <ContactPreviewSheet contact={contact} summary={summary} />));
  const name = formatDisplayName(summary.displayName);
  const actionLabel = t(`deviceContacts.preview.badges.${action}`);
  return (
    <>
      <Row
        leading={<ContactAvatar contact={summary} size={AVATAR_SIZE} />}
        title={name}
        subtitle={target ? undefined : formatPhone(summary.subtitle)}
        maxLineCount={1}
        trailing={<Badge tone={TONE_BY_ACTION[action]} label={actionLabel} />}
        accessibilityLabel={`${name}, ${actionLabel}`}
        onPress={showFields.run}
      />
      {target && (
        <View style={styles.changes}>
          {listValueChanges(contact, target).map((change, index) => (
            <ChangeLine key={index} change={describeLabelChange(change)} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  changes: {
    gap: SPACING.xs,
    paddingLeft: SPACING.lg + AVATAR_SIZE + SPACING.md,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
