import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasIdentifyingColumn, type Column, type Table } from '../../../formats/spreadsheet/table';
import { Badge } from '../../../ui/Badge';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { CardList } from '../../../ui/CardList';
import { IconCircle } from '../../../ui/Icon';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { SwitchRow } from '../../../ui/SwitchRow';
import { Text } from '../../../ui/Text';
import type { SourceFile } from '../services/importSteps';
import { ColumnRow } from './ColumnRow';
import { FileCard, StepHeader } from './StepScreen';

interface ColumnsStepProps {
  file: SourceFile;
  tables: Table[];
  onChange: (tables: Table[]) => void;
  onContinue: () => void;
}

/** Without `column`, the item is the switch of a sheet. */
interface ListItem {
  table: Table;
  column?: Column;
}

function listItems(tables: readonly Table[]): ListItem[] {
  return tables.flatMap((table) => [
    ...(tables.length > 1 ? [{ table }] : []),
    ...(table.isIncluded ? table.columns.map((column) => ({ table, column })) : []),
  ]);
}

function findProblem(includedTables: readonly Table[]): 'noSheet' | 'noIdentifyingColumn' | undefined {
  if (includedTables.length === 0) return 'noSheet';
  return includedTables.every((table) => hasIdentifyingColumn(table.columns)) ? undefined : 'noIdentifyingColumn';
}

export function ColumnsStep({ file, tables, onChange, onContinue }: ColumnsStepProps): ReactNode {
  const { t } = useTranslation();
  const includedTables = tables.filter((table) => table.isIncluded);
  const rowCount = includedTables.reduce((sum, table) => sum + table.rows.length, 0);
  const problem = findProblem(includedTables);

  function updateTable(table: Table, changes: Partial<Table>): void {
    onChange(tables.map((otherTable) => (otherTable === table ? { ...table, ...changes } : otherTable)));
  }

  function updateColumn(table: Table, column: Column): void {
    updateTable(table, { columns: table.columns.map((other) => (other.index === column.index ? column : other)) });
  }

  function renderItem({ table, column }: ListItem): ReactNode {
    if (column) return <ColumnRow column={column} onChange={(changedColumn) => updateColumn(table, changedColumn)} />;
    return (
      <SwitchRow
        leading={<IconCircle name="tab" tone="success" />}
        title={t('fileImport.columns.sheet', { name: table.sheetName })}
        subtitle={t('fileImport.columns.rowCount', { count: table.rows.length })}
        isOn={table.isIncluded}
        onChange={(isIncluded) => updateTable(table, { isIncluded })}
      />
    );
  }

  return (
    <Screen
      header={<StepHeader file={file} stage="columns" />}
      footer={
        <>
          {problem && <Banner tone="warning" message={t(`fileImport.columns.${problem}`)} />}
          <Button label={t('common.continue')} isDisabled={problem !== undefined} onPress={onContinue} />
        </>
      }
    >
      <CardList
        items={listItems(tables)}
        getKey={({ table, column }) => `${table.sheetName}/${column?.index}`}
        renderItem={renderItem}
        header={
          <>
            <FileCard file={file} />
            <Section
              variant="heading"
              title={t('fileImport.columns.heading')}
              trailing={<Badge tone="success" label={t('fileImport.columns.rowCount', { count: rowCount })} />}
            >
              <Text variant="secondary" color="textSecondary">
                {t('fileImport.columns.message')}
              </Text>
            </Section>
          </>
        }
      />
    </Screen>
  );
}
