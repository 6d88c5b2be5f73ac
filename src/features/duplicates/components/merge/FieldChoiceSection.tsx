import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContactAvatar } from '../../../../components/ContactAvatar';
import type { ChoiceFieldName } from '../../../../domain/duplicates/mergeRules';
import { formatCalendarDate } from '../../../../i18n/formatDates';
import { Card } from '../../../../ui/Card';
import { ChoiceRow } from '../../../../ui/ChoiceRow';
import type { RowContentProps } from '../../../../ui/RowContent';
import { Section } from '../../../../ui/Section';

const PHOTO_SIZE = 56;

interface FieldChoiceSectionProps {
  fieldName: ChoiceFieldName;
  /** The result of `listFieldOptions`. */
  options: readonly string[];
  value: string;
  onChange: (value: string) => void;
}

export function FieldChoiceSection({ fieldName, options, value, onChange }: FieldChoiceSectionProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`fields.names.${fieldName}`);

  function describeOption(option: string, index: number): RowContentProps {
    switch (fieldName) {
      case 'photoHash':
        return {
          title: t('duplicates.merge.photoOption', { position: index + 1 }),
          leading: (
            <ContactAvatar contact={{ displayName: '', isCompany: false, photoHash: option }} size={PHOTO_SIZE} />
          ),
        };
      case 'birthday':
        return { title: formatCalendarDate(option) };
      case 'notes':
        return {
          overline: t(index === 0 ? 'duplicates.merge.combineNotes' : 'duplicates.merge.singleNote'),
          title: option,
        };
      default:
        return { title: option };
    }
  }

  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title}>
        <Card>
          {options.map((option, index) => (
            <ChoiceRow
              key={option}
              role="radio"
              isChecked={option === value}
              onPress={() => onChange(option)}
              {...describeOption(option, index)}
            />
          ))}
        </Card>
      </View>
    </Section>
  );
}
