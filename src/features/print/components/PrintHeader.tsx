import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipBar } from '../../../ui/Chip';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useSheets } from '../../../ui/sheets/useSheets';
import { TextButton } from '../../../ui/TextButton';
import { useAction } from '../../../ui/useAction';
import { PAPER_SIZES, PRINT_FIELDS, PRINT_LAYOUTS, type PrintField, type PrintOptions } from '../services/printOptions';

interface PrintHeaderProps {
  options: PrintOptions;
  onChange: (options: PrintOptions) => void;
}

export function PrintHeader({ options, onChange }: PrintHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { chooseOption } = useSheets();
  const paperName = t(`print.paper.${options.paperSize}.name`);

  const choosePaperSize = useAction(async () => {
    const paperSize = await chooseOption({
      title: t('print.paper.title'),
      selectedValue: options.paperSize,
      options: PAPER_SIZES.map((value) => ({
        value,
        label: t(`print.paper.${value}.name`),
        description: t(`print.paper.${value}.dimensions`),
      })),
    });
    if (paperSize) onChange({ ...options, paperSize });
  });

  function toggleField(toggledField: PrintField): void {
    const fields = options.fields.includes(toggledField)
      ? options.fields.filter((field) => field !== toggledField)
      : [...options.fields, toggledField];
    onChange({ ...options, fields });
  }

  const paperButton = (
    <TextButton
      size="large"
      label={paperName}
      accessibilityLabel={t('print.paper.button', { name: paperName })}
      onPress={choosePaperSize.run}
    />
  );
  return (
    <StackHeader title={t('print.title')} actions={paperButton}>
      <SegmentedControl
        options={PRINT_LAYOUTS.map((value) => ({ value, label: t(`print.layouts.${value}`) }))}
        value={options.layout}
        onChange={(layout) => onChange({ ...options, layout })}
      />
      <ChipBar>
        {PRINT_FIELDS.map((field) => (
          <Chip
            key={field}
            role="checkbox"
            label={field === 'otherFields' ? t('print.otherFields') : t(`fields.names.${field}`)}
            isSelected={options.fields.includes(field)}
            onPress={() => toggleField(field)}
          />
        ))}
      </ChipBar>
    </StackHeader>
  );
}
