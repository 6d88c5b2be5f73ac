import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/navigation';
import { useGroup } from '../../../store/groups';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { GroupDetail } from '../components/GroupDetail';

export function GroupDetailScreen({ navigation, route }: ScreenProps<'GroupDetail'>): ReactNode {
  const { t } = useTranslation();
  const groupQuery = useGroup(route.params.groupId);

  if (groupQuery.data) return <GroupDetail group={groupQuery.data} />;
  return (
    <Screen header={<StackHeader />}>
      <QueryView query={groupQuery}>
        {() => (
          <EmptyState picture="group-off" title={t('groups.missing.title')} message={t('groups.missing.message')}>
            <Button
              variant="tonal"
              label={t('contacts.detail.openTrash')}
              onPress={() => navigation.navigate('Trash')}
            />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
