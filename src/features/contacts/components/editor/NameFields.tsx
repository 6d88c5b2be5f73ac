import type { ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../../../ui/Columns';
import { FieldError } from '../../../../ui/fields/FieldError';
import { FormTextField } from '../../../../ui/fields/FormTextField';
import { Section } from '../../../../ui/Section';
import type { ContactFormValues } from '../../services/contactForm';

type NameField = 'firstName' | 'lastName' | 'company';

/** The three fields share one rule, whose error the form keeps at `firstName`. */
export function NameFields(): ReactNode {
  const { t, i18n } = useTranslation();
  const { setFocus } = useFormContext<ContactFormValues>();
  const errorMessage = useFormState<ContactFormValues>().errors.firstName?.message;
  const [leftField, rightField]: [NameField, NameField] =
    i18n.resolvedLanguage === 'zh' ? ['lastName', 'firstName'] : ['firstName', 'lastName'];

  function renderField(name: NameField, nextName?: NameField): ReactNode {
    return (
      <FormTextField
        name={name}
        dependentName="firstName"
        label={t(`fields.names.${name}`)}
        error={undefined}
        isInvalid={errorMessage !== undefined}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType={nextName ? 'next' : 'done'}
        submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={nextName && (() => setFocus(nextName))}
      />
    );
  }

  return (
    <Section variant="title" title={t('fields.names.fullName')}>
      <Columns>
        {renderField(leftField, rightField)}
        {renderField(rightField, 'company')}
      </Columns>
      {renderField('company')}
      <FieldError message={errorMessage} />
    </Section>
  );
}
