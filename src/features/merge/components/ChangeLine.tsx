import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FieldChange } from '../../../domain/merge/mergeContact';
import { formatCalendarDate } from '../../../i18n/formatDates';
import { formatPhone } from '../../../i18n/formatValues';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';

type FieldName = FieldChange['fieldName'];

/** The fields whose values are recognizable without the field's name. */
const UNPREFIXED_FIELD_NAMES: readonly FieldName[] = ['phones', 'emails', 'urls', 'addresses', 'company'];

function formatValue(fieldName: FieldName, value: string): string {
  if (fieldName === 'phones') return formatPhone(value);
  return fieldName === 'birthday' || fieldName === 'dates' ? formatCalendarDate(value) : value;
}

function ChangeText({ change }: { change: FieldChange }): ReactNode {
  const { t } = useTranslation();
  const { fieldName } = change;
  const field = t(`fields.names.${fieldName}`);
  if (fieldName === 'photoHash' || fieldName === 'isFavorite') {
    return <Text variant="secondary">{change.oldValue ? t('merge.photoReplaced') : field}</Text>;
  }
  const oldValue = formatValue(fieldName, change.oldValue);
  const newValue = formatValue(fieldName, change.newValue);
  const accessibilityLabel = oldValue
    ? t('merge.replacedValue', { field, oldValue, newValue })
    : t('merge.addedValue', { field, newValue });
  return (
    <Text variant="secondary" aria-label={accessibilityLabel}>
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

export function ChangeLine({ change }: { change: FieldChange }): ReactNode {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        {change.oldValue ? (
          <Icon name="edit" size={16} color="primary" />
        ) : (
          <Icon name="add" size={16} color="success" />
        )}
      </View>
      <View style={styles.text}>
        <ChangeText change={change} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.sm },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
  oldValue: { textDecorationLine: 'line-through' },
});
