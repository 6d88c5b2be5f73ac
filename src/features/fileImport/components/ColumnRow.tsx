import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { remapColumn } from '../../../formats/spreadsheet/mapColumns';
import { recognizeHeader } from '../../../formats/spreadsheet/recognizeHeader';
import type { Column, ColumnField } from '../../../formats/spreadsheet/table';
import { Badge } from '../../../ui/Badge';
import { Row } from '../../../ui/Row';
import { useSheets } from '../../../ui/sheets/useSheets';
import type { Tone } from '../../../ui/theme/colors';
import { useAction } from '../../../ui/useAction';
import { formatColumnField, formatColumnMapping, formatColumnName, SELECTABLE_FIELDS } from '../services/columnFields';
import { formatExcerpt } from '../services/describeWarning';

const TONE_BY_FIELD: Partial<Record<ColumnField, Tone>> = { customFields: 'purple', ignored: 'warning' };

export function ColumnRow({ column, onChange }: { column: Column; onChange: (column: Column) => void }): ReactNode {
  const { t } = useTranslation();
  const { chooseOption } = useSheets();
  const name = formatColumnName(column);
  const mappingText = formatColumnMapping(column);
  const sampleText = formatExcerpt([...new Set(column.samples)].join(', '));

  const chooseField = useAction(async () => {
    const fields = new Set([...SELECTABLE_FIELDS, column.field, recognizeHeader(column.header)?.field ?? column.field]);
    const field = await chooseOption({
      title: t('fileImport.columns.chooseField', { name }),
      message: sampleText,
      options: [...fields].map((value) => ({ value, label: formatColumnField(value) })),
      selectedValue: column.field,
    });
    if (field && field !== column.field) onChange(remapColumn(column, field));
  });

  return (
    <Row
      title={name}
      titleColor={column.field === 'ignored' ? 'textSecondary' : undefined}
      subtitle={sampleText}
      maxLineCount={1}
      trailing={
        <View style={styles.badge}>
          <Badge label={mappingText} tone={TONE_BY_FIELD[column.field]} />
        </View>
      }
      hasChevron
      accessibilityLabel={t('fileImport.columns.rowLabel', { name, field: mappingText })}
      onPress={chooseField.run}
    />
  );
}

const styles = StyleSheet.create({ badge: { maxWidth: '45%' } });
