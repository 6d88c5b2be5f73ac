import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatLabel } from '../../../../i18n/formatValues';
import { SelectField } from '../../../../ui/fields/SelectField';
import { useSheets } from '../../../../ui/sheets/useSheets';
import { useAction } from '../../../../ui/useAction';

const CUSTOM_LABEL_VALUE = 'custom';

export function LabelField({ name, standardLabels }: { name: string; standardLabels: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const { chooseOption, promptText } = useSheets();
  const { value: label, onChange } = useController<Record<string, string>>({ name }).field;
  const isStandard = standardLabels.includes(label);

  async function askForLabel(): Promise<string | undefined> {
    if (standardLabels.length > 0) {
      const options = [
        ...standardLabels.map((value) => ({ value, label: formatLabel(value) })),
        { value: CUSTOM_LABEL_VALUE, label: t('editor.customLabel') },
      ];
      const choice = await chooseOption({
        title: t('editor.label'),
        options,
        selectedValue: isStandard ? label : CUSTOM_LABEL_VALUE,
      });
      if (choice !== CUSTOM_LABEL_VALUE) return choice;
    }
    return promptText({
      title: t('editor.customLabel'),
      label: t('editor.label'),
      confirmLabel: t('common.done'),
      initialText: isStandard ? '' : label,
    });
  }

  const changeLabel = useAction(async () => onChange((await askForLabel()) ?? label));

  return <SelectField label={t('editor.label')} valueText={formatLabel(label)} onPress={changeLabel.run} />;
}
