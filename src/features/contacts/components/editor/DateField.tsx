import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { extractDigits } from '../../../../domain/phone';
import { formatMonth } from '../../../../i18n/formatDates';
import { FieldError } from '../../../../ui/fields/FieldError';
import { SelectField } from '../../../../ui/fields/SelectField';
import { TextField } from '../../../../ui/fields/TextField';
import { useSheets } from '../../../../ui/sheets/useSheets';
import { SPACING } from '../../../../ui/theme/metrics';
import { useAction } from '../../../../ui/useAction';
import { joinDateDraft, splitDateDraft } from '../../services/dateDraft';

const MONTHS = ['01', '02', '03', '04', '05', '06', '07', '08', '09', '10', '11', '12'];

/** Edits the date draft at `name` as a month, a day and an optional year. */
export function DateField({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { chooseOption } = useSheets();
  const {
    field: { ref, value: draft, onChange },
    fieldState: { error, invalid },
  } = useController<Record<string, string>>({ name });
  const parts = splitDateDraft(draft);

  const chooseMonth = useAction(async () => {
    const options = MONTHS.map((month) => ({ value: month, label: formatMonth(Number(month)) }));
    const month = await chooseOption({
      title: t('editor.month'),
      selectedValue: parts?.month,
      options: [{ value: '', label: t('editor.noDate') }, ...options],
    });
    if (month === '') onChange('');
    else if (month && parts) onChange(joinDateDraft({ ...parts, month }));
  });

  if (!parts)
    return (
      <TextField
        ref={ref}
        label={t('fields.names.dates')}
        value={draft}
        error={error?.message}
        onChangeText={onChange}
      />
    );
  return (
    <>
      <View style={styles.parts}>
        <View style={[styles.part, { flexBasis: 124 * fontScale }]}>
          <SelectField
            label={t('editor.month')}
            valueText={parts.month && formatMonth(Number(parts.month))}
            isInvalid={invalid}
            onPress={chooseMonth.run}
          />
        </View>
        <View style={[styles.part, { flexBasis: 60 * fontScale }]}>
          <TextField
            ref={ref}
            label={t('editor.day')}
            keyboardType="number-pad"
            maxLength={2}
            value={parts.day}
            isInvalid={invalid}
            onChangeText={(text) => onChange(joinDateDraft({ ...parts, day: extractDigits(text) }))}
          />
        </View>
        <View style={[styles.part, { flexBasis: 140 * fontScale }]}>
          <TextField
            label={t('editor.year')}
            keyboardType="number-pad"
            maxLength={4}
            value={parts.year}
            isInvalid={invalid}
            onChangeText={(text) => onChange(joinDateDraft({ ...parts, year: extractDigits(text) }))}
          />
        </View>
      </View>
      <FieldError message={error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  part: { flexGrow: 1, flexShrink: 1 },
});
