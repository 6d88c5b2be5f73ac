import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showTab, type ScreenProps } from '../../../navigation/navigation';
import { useReceivedPackages } from '../../../store/packages';
import { Button } from '../../../ui/Button';
import { CardList } from '../../../ui/CardList';
import { EmptyState } from '../../../ui/EmptyState';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { PackageRow } from '../components/PackageRow';

export function ReceivedScreen({ navigation }: ScreenProps<'Received'>): ReactNode {
  const { t } = useTranslation();
  const packagesQuery = useReceivedPackages();
  return (
    <Screen header={<StackHeader title={t('received.title')} />}>
      <QueryView query={packagesQuery}>
        {(packages) =>
          packages.length === 0 ? (
            <EmptyState picture="move-to-inbox" title={t('received.empty.title')} message={t('received.empty.message')}>
              <Button
                label={t('received.empty.action')}
                onPress={() => showTab(navigation, 'Transfer', { screen: 'Transfer', params: { mode: 'receive' } })}
              />
            </EmptyState>
          ) : (
            <CardList
              items={packages}
              getKey={({ id }) => id}
              renderItem={(receivedPackage) => <PackageRow receivedPackage={receivedPackage} />}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
