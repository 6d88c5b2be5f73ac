import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LabeledValue, PostalAddress, RepeatableFieldName } from '../../../../domain/contact';
import { STANDARD_LABELS } from '../../../../domain/labels';
import { Section } from '../../../../ui/Section';
import { TextButton } from '../../../../ui/TextButton';
import type { ContactFormValues } from '../../services/contactForm';
import { EntryField } from './EntryField';

/** The entry at `index` starts with the standard label at that index, so a second phone is "Home". */
export function createEmptyEntry(name: RepeatableFieldName, index: number): LabeledValue | PostalAddress {
  const label = STANDARD_LABELS[name][index] ?? '';
  return name === 'addresses'
    ? { label, street: '', city: '', region: '', postalCode: '', country: '' }
    : { label, value: '' };
}

export function EntryListField({
  name,
  isAlwaysShown,
}: {
  name: RepeatableFieldName;
  isAlwaysShown?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray<ContactFormValues>({ name });
  if (fields.length === 0 && !isAlwaysShown) return null;

  function addEntry(): void {
    const index = fields.length;
    append(createEmptyEntry(name, index), {
      focusName: `${name}.${index}.${name === 'addresses' ? 'street' : 'value'}`,
    });
  }

  return (
    <Section
      variant="title"
      title={t(`fields.names.${name}`)}
      footer={
        <TextButton
          icon="add-circle-outline"
          align="flex-start"
          label={t(`editor.addEntry.${name}`)}
          onPress={addEntry}
        />
      }
    >
      {fields.length > 0 &&
        fields.map((field, index) => (
          <EntryField key={field.id} listName={name} index={index} onRemove={() => remove(index)} />
        ))}
    </Section>
  );
}
