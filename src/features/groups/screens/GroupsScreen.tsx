import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupAvatar } from '../../../components/groups/GroupAvatar';
import { useGroupActions } from '../../../components/groups/useGroupActions';
import { MissingBookState } from '../../../components/MissingBookState';
import type { Group } from '../../../domain/group';
import type { ScreenProps } from '../../../navigation/navigation';
import { useBook } from '../../../store/books';
import { useGroups } from '../../../store/groups';
import { Button } from '../../../ui/Button';
import { CardList } from '../../../ui/CardList';
import { EmptyState } from '../../../ui/EmptyState';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { IconButton } from '../../../ui/IconButton';
import { QueryView } from '../../../ui/QueryView';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { useAction } from '../../../ui/useAction';
import { useGroupMenu } from '../hooks/useGroupMenu';

export function GroupsScreen({ navigation, route }: ScreenProps<'Groups'>): ReactNode {
  const { bookId } = route.params;
  const { t } = useTranslation();
  const book = useBook(bookId).data;
  const groupsQuery = useGroups(bookId);
  const { promptNewGroup } = useGroupActions();
  const addGroup = useAction(() => promptNewGroup(bookId));
  const openMenu = useAction(useGroupMenu());

  function renderGroup(group: Group): ReactNode {
    return (
      <Row
        leading={<GroupAvatar name={group.name} />}
        title={group.name}
        subtitle={t('groups.memberCount', { count: group.memberCount })}
        action={
          <IconButton
            icon="more-vert"
            label={t('common.actionsFor', { name: group.name })}
            onPress={() => openMenu.run(group)}
          />
        }
        onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
      />
    );
  }

  if (book === null) {
    return (
      <Screen header={<StackHeader title={t('groups.title')} />}>
        <MissingBookState />
      </Screen>
    );
  }

  const addButton = <IconButton icon="add" color="accent" label={t('groups.newGroup')} onPress={addGroup.run} />;
  return (
    <Screen header={<StackHeader title={t('groups.title')} actions={addButton} />}>
      <QueryView query={groupsQuery}>
        {(groups) =>
          groups.length === 0 ? (
            <EmptyState picture="groups" title={t('groups.empty.title')} message={t('groups.empty.message')}>
              <Button icon="add" label={t('groups.empty.action')} onPress={addGroup.run} />
            </EmptyState>
          ) : (
            <CardList
              header={book && <Section title={t('groups.summary', { count: groups.length, name: book.name })} />}
              items={groups}
              getKey={(group) => group.id}
              renderItem={renderGroup}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
