import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type KeyboardTypeOptions } from 'react-native';
import {
  isPresenceField,
  isPresenceOperator,
  listOperators,
  SEARCH_FIELD_NAMES,
  type SearchCondition,
  type SearchFieldName,
  type SearchOperator,
} from '../../../domain/advancedSearch';
import { Card } from '../../../ui/Card';
import { SelectField } from '../../../ui/fields/SelectField';
import { TextField } from '../../../ui/fields/TextField';
import { IconButton } from '../../../ui/IconButton';
import { useSheets } from '../../../ui/sheets/useSheets';
import { SPACING } from '../../../ui/theme/metrics';
import { useAction } from '../../../ui/useAction';

const MIN_SELECT_WIDTH = 130;

const KEYBOARD_BY_FIELD: Partial<Record<SearchFieldName, KeyboardTypeOptions>> = {
  phones: 'phone-pad',
  emails: 'email-address',
  urls: 'url',
  birthday: 'numbers-and-punctuation',
  dates: 'numbers-and-punctuation',
};

const PLACEHOLDER_BY_FIELD: Partial<Record<SearchFieldName, 'phonePlaceholder' | 'datePlaceholder'>> = {
  phones: 'phonePlaceholder',
  birthday: 'datePlaceholder',
  dates: 'datePlaceholder',
};

interface ConditionCardProps {
  condition: SearchCondition;
  /** Counts from 1. */
  position: number;
  onChange: (condition: SearchCondition) => void;
  onRemove: () => void;
}

export function ConditionCard({ condition, position, onChange, onRemove }: ConditionCardProps): ReactNode {
  const { fieldName, operator, text } = condition;
  const { t } = useTranslation();
  const { chooseOption } = useSheets();
  const { fontScale } = useWindowDimensions();
  const selectStyle = [styles.select, { flexBasis: MIN_SELECT_WIDTH * fontScale }];

  function formatOperator(value: SearchOperator): string {
    return isPresenceField(fieldName) && isPresenceOperator(value)
      ? t(`search.presenceOperators.${value}`)
      : t(`search.operators.${value}`);
  }

  const chooseField = useAction(async () => {
    const options = SEARCH_FIELD_NAMES.map((value) => ({ value, label: t(`fields.names.${value}`) }));
    const chosenName = await chooseOption({ title: t('search.fieldTitle'), options, selectedValue: fieldName });
    if (!chosenName) return;
    const isOperatorKept = listOperators(chosenName).includes(operator);
    onChange({ fieldName: chosenName, operator: isOperatorKept ? operator : 'notEmpty', text });
  });

  const chooseOperator = useAction(async () => {
    const options = listOperators(fieldName).map((value) => ({ value, label: formatOperator(value) }));
    const chosenOperator = await chooseOption({
      title: t(`fields.names.${fieldName}`),
      options,
      selectedValue: operator,
    });
    if (chosenOperator) onChange({ ...condition, operator: chosenOperator });
  });

  return (
    <Card variant="plain">
      <View style={styles.content}>
        <View style={styles.inputs}>
          <View style={styles.selects}>
            <View style={selectStyle}>
              <SelectField
                label={t('search.field', { position })}
                valueText={t(`fields.names.${fieldName}`)}
                onPress={chooseField.run}
              />
            </View>
            <View style={selectStyle}>
              <SelectField
                label={t('search.operator', { position })}
                valueText={formatOperator(operator)}
                onPress={chooseOperator.run}
              />
            </View>
          </View>
          {!isPresenceOperator(operator) && (
            <TextField
              label={t('search.value', { position })}
              placeholder={t(`search.${PLACEHOLDER_BY_FIELD[fieldName] ?? 'valuePlaceholder'}`)}
              keyboardType={KEYBOARD_BY_FIELD[fieldName]}
              returnKeyType="search"
              autoCapitalize="none"
              autoCorrect={false}
              value={text}
              onChangeText={(newText) => onChange({ ...condition, text: newText })}
            />
          )}
        </View>
        <IconButton icon="close" label={t('search.removeCondition', { position })} onPress={onRemove} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', paddingVertical: SPACING.md, paddingLeft: SPACING.md },
  inputs: { flex: 1, gap: SPACING.sm },
  selects: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  select: { flexGrow: 1, flexShrink: 1 },
});
