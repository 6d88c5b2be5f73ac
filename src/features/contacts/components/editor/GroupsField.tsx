import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { validateGroupName } from '../../../../components/pickers/nameValidation';
import { useGroups } from '../../../../store/groups';
import { Chip } from '../../../../ui/Chip';
import { Section } from '../../../../ui/Section';
import { useSheets } from '../../../../ui/sheets/useSheets';
import { TextButton } from '../../../../ui/TextButton';
import { SPACING } from '../../../../ui/theme/metrics';
import { useAction } from '../../../../ui/useAction';
import type { ContactFormValues } from '../../services/contactForm';

/** A new group is only a name in the form until the contact is saved. */
export function GroupsField({ bookId }: { bookId: string }): ReactNode {
  const { t } = useTranslation();
  const { promptText } = useSheets();
  const { value: selectedNames, onChange } = useController<ContactFormValues, 'groups'>({ name: 'groups' }).field;
  const storedNames = useGroups(bookId).data?.map((group) => group.name) ?? [];
  const groupNames = [...new Set([...storedNames, ...selectedNames])];

  function toggleGroup(toggledName: string): void {
    const isSelected = selectedNames.includes(toggledName);
    onChange(isSelected ? selectedNames.filter((name) => name !== toggledName) : [...selectedNames, toggledName]);
  }

  const addGroup = useAction(async () => {
    const name = await promptText({
      title: t('groups.newGroup'),
      label: t('groups.groupName'),
      confirmLabel: t('common.add'),
      validate: (text) => validateGroupName(text, groupNames),
    });
    if (name) toggleGroup(name);
  });

  return (
    <Section
      variant="title"
      title={t('fields.names.groups')}
      footer={
        <TextButton icon="add-circle-outline" align="flex-start" label={t('groups.newGroup')} onPress={addGroup.run} />
      }
    >
      {groupNames.length > 0 && (
        <View style={styles.chips}>
          {groupNames.map((name) => (
            <Chip
              key={name}
              role="checkbox"
              label={name}
              isSelected={selectedNames.includes(name)}
              onPress={() => toggleGroup(name)}
            />
          ))}
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm } });
