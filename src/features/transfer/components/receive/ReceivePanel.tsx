import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportFile } from '../../../../components/fileImport/useImportFile';
import { Banner } from '../../../../ui/Banner';
import { ScrollBody } from '../../../../ui/Screen';
import { TextButton } from '../../../../ui/TextButton';
import { useAction } from '../../../../ui/useAction';
import type { BluetoothTask } from '../../hooks/useBluetoothTask';
import { BluetoothPrompt } from '../BluetoothPrompt';
import { DeviceNameCard } from '../DeviceNameCard';
import { VisibilityIndicator } from './VisibilityIndicator';

export function ReceivePanel({ advertising: { status, retry } }: { advertising: BluetoothTask }): ReactNode {
  const { t } = useTranslation();
  const importFile = useAction(useImportFile());
  return (
    <ScrollBody>
      {status.stage === 'failed' ? (
        <BluetoothPrompt error={status.error} onRetry={retry} />
      ) : (
        <VisibilityIndicator isVisible={status.stage === 'running'} />
      )}
      <DeviceNameCard />
      <Banner tone="success" message={t('transfer.receive.safety')} />
      <TextButton label={t('transfer.receive.importFile')} onPress={importFile.run} />
    </ScrollBody>
  );
}
