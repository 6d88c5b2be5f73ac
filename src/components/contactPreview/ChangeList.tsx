import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FieldChange } from '../../domain/merge/mergeContact';
import { formatCalendarDate } from '../../i18n/formatDates';
import { formatPhone } from '../../i18n/formatValues';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { ROW_DETAILS_LAYOUT } from './ContactPreviewRow';

type FieldName = FieldChange['fieldName'];

/** The fields whose values are recognizable without the field's name. */
const UNPREFIXED_FIELD_NAMES: readonly FieldName[] = ['phones', 'emails', 'urls', 'addresses', 'company'];

const APPEARANCE_BY_KIND = {
  added: { icon: 'add', color: 'success', labelKey: 'merge.addedValue' },
  replaced: { icon: 'edit', color: 'primary', labelKey: 'merge.replacedValue' },
  removed: { icon: 'remove', color: 'danger', labelKey: 'deviceContacts.removedValue' },
} as const;

function getChangeKind({ oldValue, newValue }: FieldChange): keyof typeof APPEARANCE_BY_KIND {
  if (newValue === '') return 'removed';
  return oldValue === '' ? 'added' : 'replaced';
}

function formatValue(fieldName: FieldName, value: string): string {
  if (fieldName === 'phones') return formatPhone(value);
  return fieldName === 'birthday' || fieldName === 'dates' ? formatCalendarDate(value) : value;
}

function ChangeText({ change }: { change: FieldChange }): ReactNode {
  const { t } = useTranslation();
  const { fieldName } = change;
  const field = t(`fields.names.${fieldName}`);
  const kind = getChangeKind(change);
  if (fieldName === 'photoHash' || fieldName === 'isFavorite') {
    const textByKind = {
      added: field,
      replaced: t('merge.photoReplaced'),
      removed: t('deviceContacts.removedField', { field }),
    };
    return <Text variant="secondary">{textByKind[kind]}</Text>;
  }
  const oldValue = formatValue(fieldName, change.oldValue);
  const newValue = formatValue(fieldName, change.newValue);
  return (
    <Text variant="secondary" aria-label={t(APPEARANCE_BY_KIND[kind].labelKey, { field, oldValue, newValue })}>
      {!UNPREFIXED_FIELD_NAMES.includes(fieldName) && (
        <Text variant="secondary" color="textSecondary">
          {t('merge.fieldPrefix', { field })}
        </Text>
      )}
      {oldValue !== '' && (
        <>
          <Text variant="secondary" color="textSecondary" style={styles.oldValue}>
            {oldValue}
          </Text>
          {'  '}
        </>
      )}
      {newValue}
    </Text>
  );
}

/** One value that is added, replaced or, when `change.newValue` is empty, removed. */
function ChangeLine({ change }: { change: FieldChange }): ReactNode {
  const { icon, color } = APPEARANCE_BY_KIND[getChangeKind(change)];
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <View style={styles.text}>
        <ChangeText change={change} />
      </View>
    </View>
  );
}

/** Goes below a `ContactPreviewRow`, indented to its text. */
export function ChangeList({ changes }: { changes: readonly FieldChange[] }): ReactNode {
  return (
    <View style={ROW_DETAILS_LAYOUT}>
      {changes.map((change, index) => (
        <ChangeLine key={index} change={change} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.sm },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
  oldValue: { textDecorationLine: 'line-through' },
});
