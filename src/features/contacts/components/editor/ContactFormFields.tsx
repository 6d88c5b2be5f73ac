import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ICON_BY_FIELD } from '../../../../components/contactFields';
import { FormTextField } from '../../../../ui/fields/FormTextField';
import { Section } from '../../../../ui/Section';
import { useSheets } from '../../../../ui/sheets/useSheets';
import { TextButton } from '../../../../ui/TextButton';
import { useAction } from '../../../../ui/useAction';
import type { ContactFormValues } from '../../services/contactForm';
import { DateField } from './DateField';
import { createEmptyEntry, EntryListField } from './EntryListField';
import { GroupsField } from './GroupsField';
import { NameFields } from './NameFields';
import { PhotoField } from './PhotoField';

const OPTIONAL_TEXT_FIELDS = [
  'jobTitle',
  'department',
  'nickname',
  'namePrefix',
  'middleName',
  'nameSuffix',
  'phoneticFirstName',
  'phoneticMiddleName',
  'phoneticLastName',
] as const;
const OPTIONAL_LIST_FIELDS = ['addresses', 'urls', 'messengers', 'dates', 'relations', 'customFields'] as const;

type OptionalTextField = (typeof OPTIONAL_TEXT_FIELDS)[number];

/** Shows the standard fields, the optional ones that have a value, and "Add field" for the others. */
export function ContactFormFields({ bookId }: { bookId: string }): ReactNode {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext<ContactFormValues>();
  const { showActions } = useSheets();
  const [filledTextFields] = useState(() => OPTIONAL_TEXT_FIELDS.filter((name) => getValues(name) !== ''));
  const [addedTextFields, setAddedTextFields] = useState<OptionalTextField[]>([]);

  const addField = useAction(() => {
    const listActions = OPTIONAL_LIST_FIELDS.filter((name) => getValues(name).length === 0).map((name) => ({
      label: t(`fields.names.${name}`),
      icon: ICON_BY_FIELD[name],
      run: () => setValue(name, [createEmptyEntry(name, 0)] as ContactFormValues[typeof name]),
    }));
    const textActions = OPTIONAL_TEXT_FIELDS.filter(
      (name) => ![...filledTextFields, ...addedTextFields].includes(name),
    ).map((name) => ({
      label: t(`fields.names.${name}`),
      icon: ICON_BY_FIELD[name],
      run: () => setAddedTextFields([...addedTextFields, name]),
    }));
    return showActions({ title: t('editor.addField'), actions: [...listActions, ...textActions] });
  });

  function renderTextField(name: OptionalTextField): ReactNode {
    return (
      <FormTextField
        key={name}
        name={name}
        label={t(`fields.names.${name}`)}
        isLabelVisible
        autoCapitalize="words"
        autoFocus={addedTextFields.includes(name)}
      />
    );
  }

  return (
    <>
      <PhotoField />
      <NameFields />
      {filledTextFields.map(renderTextField)}
      <EntryListField name="phones" isAlwaysShown />
      <EntryListField name="emails" isAlwaysShown />
      <Section variant="title" title={t('fields.names.birthday')}>
        <DateField name="birthday" />
      </Section>
      <GroupsField bookId={bookId} />
      <FormTextField name="notes" label={t('fields.names.notes')} isLabelVisible multiline scrollEnabled={false} />
      {OPTIONAL_LIST_FIELDS.map((name) => (
        <EntryListField key={name} name={name} />
      ))}
      {addedTextFields.map(renderTextField)}
      <TextButton icon="add-circle-outline" align="flex-start" label={t('editor.addField')} onPress={addField.run} />
    </>
  );
}
