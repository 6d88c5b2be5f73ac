import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contact } from '../../../../domain/contact';
import {
  buildMergedContact,
  CHOICE_FIELD_NAMES,
  listFieldOptions,
  resolveChoice,
  type MergeChoices,
} from '../../../../domain/duplicates/mergeRules';
import { Text } from '../../../../ui/Text';
import { FieldChoiceSection } from './FieldChoiceSection';
import { KeptValuesSection } from './KeptValuesSection';
import { NationalFormsCard } from './NationalFormsCard';

interface MergeFieldsProps {
  /** Two or more contacts. */
  members: readonly Contact[];
  choices: MergeChoices;
  onChange: (choices: MergeChoices) => void;
}

/** A choice for each field in which `members` differ, then everything that is kept without one. */
export function MergeFields({ members, choices, onChange }: MergeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const fields = CHOICE_FIELD_NAMES.map((fieldName) => ({ fieldName, options: listFieldOptions(members, fieldName) }));
  return (
    <>
      {fields
        .filter(({ options }) => options.length > 1)
        .map(({ fieldName, options }) => (
          <FieldChoiceSection
            key={fieldName}
            fieldName={fieldName}
            options={options}
            value={resolveChoice(options, choices[fieldName])}
            onChange={(value) => onChange({ ...choices, [fieldName]: value })}
          />
        ))}
      <NationalFormsCard
        members={members}
        isOn={choices.isInternationalFormOnly ?? false}
        onChange={(isInternationalFormOnly) => onChange({ ...choices, isInternationalFormOnly })}
      />
      <KeptValuesSection
        title={t(members.length === 2 ? 'duplicates.merge.keptFromBoth' : 'duplicates.merge.keptFromAll')}
        mergedContact={buildMergedContact(members, choices)}
        fieldNames={fields.filter(({ options }) => options.length === 1).map(({ fieldName }) => fieldName)}
      />
      <Text variant="secondary" color="textSecondary" align="center">
        {t('duplicates.merge.trashNote', { count: members.length - 1 })}
      </Text>
    </>
  );
}
