import type { ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type TextInputProps } from 'react-native';
import type { AddressPartName, RepeatableFieldName } from '../../../../domain/contact';
import { STANDARD_LABELS } from '../../../../domain/labels';
import { Columns } from '../../../../ui/Columns';
import { FieldError } from '../../../../ui/fields/FieldError';
import { FormTextField } from '../../../../ui/fields/FormTextField';
import { IconButton } from '../../../../ui/IconButton';
import { SPACING } from '../../../../ui/theme/metrics';
import { DateField } from './DateField';
import { LabelField } from './LabelField';

const VERBATIM_INPUT: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };

const INPUT_PROPS_BY_LIST: Partial<Record<RepeatableFieldName, TextInputProps>> = {
  phones: { keyboardType: 'phone-pad' },
  emails: { ...VERBATIM_INPUT, keyboardType: 'email-address' },
  urls: { ...VERBATIM_INPUT, keyboardType: 'url' },
  messengers: VERBATIM_INPUT,
  relations: { autoCapitalize: 'words' },
};

function AddressFields({ entryPath }: { entryPath: string }): ReactNode {
  const { t } = useTranslation();
  function renderPart(partName: AddressPartName): ReactNode {
    return (
      <FormTextField name={`${entryPath}.${partName}`} label={t(`fields.names.${partName}`)} autoCapitalize="words" />
    );
  }
  return (
    <>
      {renderPart('street')}
      <Columns>
        {renderPart('city')}
        {renderPart('region')}
      </Columns>
      <Columns>
        {renderPart('postalCode')}
        {renderPart('country')}
      </Columns>
    </>
  );
}

interface EntryFieldProps {
  listName: RepeatableFieldName;
  index: number;
  onRemove: () => void;
}

/** A one-line value sits beside its label. An address or a date sits below it. */
export function EntryField({ listName, index, onRemove }: EntryFieldProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const entryPath = `${listName}.${index}`;
  const valuePath = `${entryPath}.value`;
  const { error, invalid } = useFormContext().getFieldState(valuePath, useFormState({ name: valuePath }));
  const fieldTitle = t(`fields.names.${listName}`);
  const entryTitle = index === 0 ? fieldTitle : `${fieldTitle} ${index + 1}`;
  const isSingleLine = listName !== 'addresses' && listName !== 'dates';
  return (
    <>
      <View style={styles.row}>
        <View style={styles.inputs}>
          <View style={[styles.label, { flexBasis: 112 * fontScale }]}>
            <LabelField name={`${entryPath}.label`} standardLabels={STANDARD_LABELS[listName]} />
          </View>
          {isSingleLine && (
            <View style={[styles.value, { flexBasis: 160 * fontScale }]}>
              <FormTextField
                {...INPUT_PROPS_BY_LIST[listName]}
                name={valuePath}
                label={entryTitle}
                placeholder={fieldTitle}
                error={undefined}
                isInvalid={invalid}
              />
            </View>
          )}
        </View>
        <IconButton
          icon="remove-circle-outline"
          label={t('editor.removeEntry', { name: entryTitle })}
          onPress={onRemove}
        />
      </View>
      {isSingleLine && <FieldError message={error?.message} />}
      {listName === 'addresses' && <AddressFields entryPath={entryPath} />}
      {listName === 'dates' && <DateField name={valuePath} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -10 },
  inputs: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexGrow: 8, flexShrink: 1 },
});
