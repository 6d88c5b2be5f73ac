import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findPackage } from '../../../database/transferPackages';
import type { TransferPackage } from '../../../domain/transferPackage';
import { useAppNavigation, type ScreenProps } from '../../../navigation/navigation';
import { useDatabaseQuery } from '../../../store/queries';
import { useServices } from '../../../store/services';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { IconButton } from '../../../ui/IconButton';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { useSheets } from '../../../ui/sheets/useSheets';
import { useToasts } from '../../../ui/toasts/ToastProvider';
import { useAction } from '../../../ui/useAction';
import { PackageContent } from '../components/PackageContent';
import { deletePackage, getPackageName } from '../services/packageActions';

function DeleteButton({ receivedPackage }: { receivedPackage: TransferPackage }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const { askConfirmation } = useSheets();
  const { showToast } = useToasts();
  const confirmAndDelete = useAction(async () => {
    const name = getPackageName(receivedPackage);
    const isConfirmed = await askConfirmation({
      icon: 'delete',
      tone: 'danger',
      title: t('common.deleteTitle', { name }),
      message: t('received.deleteMessage', { peerName: receivedPackage.peerName }),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    await deletePackage(services, receivedPackage);
    navigation.goBack();
    showToast(t('common.deleted', { name }));
  });
  return (
    <IconButton icon="delete-outline" color="danger" label={t('received.delete')} onPress={confirmAndDelete.run} />
  );
}

export function ReceivedPackageScreen({ navigation, route }: ScreenProps<'ReceivedPackage'>): ReactNode {
  const { packageId } = route.params;
  const { t } = useTranslation();
  const packageQuery = useDatabaseQuery(['package', packageId], ({ database }) => findPackage(database, packageId));
  const receivedPackage = packageQuery.data;

  function openMerge(): void {
    if (!receivedPackage?.payloadPath) return;
    const { payloadPath, peerName } = receivedPackage;
    const sourceDescription = t('received.source', { name: getPackageName(receivedPackage), peerName });
    navigation.navigate('Merge', { documentPath: payloadPath, sourceDescription });
  }

  const header = (
    <StackHeader
      title={receivedPackage ? getPackageName(receivedPackage) : undefined}
      actions={receivedPackage && <DeleteButton receivedPackage={receivedPackage} />}
    />
  );
  const footer = receivedPackage && <Button icon="merge" label={t('merge.action')} onPress={openMerge} />;
  return (
    <Screen header={header} footer={footer}>
      <QueryView query={packageQuery}>
        {(storedPackage) =>
          storedPackage ? (
            <PackageContent receivedPackage={storedPackage} />
          ) : (
            <EmptyState
              picture="move-to-inbox"
              title={t('received.missing.title')}
              message={t('received.missing.message')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
