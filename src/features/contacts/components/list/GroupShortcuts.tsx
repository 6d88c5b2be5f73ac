import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useScopeActions } from '../../../../components/useScopeActions';
import type { ContactScope } from '../../../../domain/book';
import type { Group } from '../../../../domain/group';
import { useAppNavigation } from '../../../../navigation/navigation';
import { TextButton } from '../../../../ui/TextButton';
import { SPACING } from '../../../../ui/theme/metrics';

/** The main actions on the group that filters the list. */
export function GroupShortcuts({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { messageAction, printAction } = useScopeActions();
  const scope: ContactScope = { kind: 'group', bookId: group.bookId, groupId: group.id };
  return (
    <View style={styles.shortcuts}>
      {[messageAction, printAction].map(({ icon, label, run }) => (
        <TextButton key={icon} icon={icon} label={label} onPress={() => run(scope)} />
      ))}
      <TextButton
        icon="groups"
        label={t('contacts.openGroup')}
        onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.sm,
  },
});
