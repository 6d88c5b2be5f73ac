import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countPlanSteps, type DeviceOnlyPolicy } from '../../../domain/deviceSync/planDeviceWrite';
import { AppError } from '../../../domain/errors';
import { useAppNavigation } from '../../../navigation/navigation';
import { useServices } from '../../../store/services';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { useToasts } from '../../../ui/toasts/ToastProvider';
import { useAction } from '../../../ui/useAction';
import { useWriteConfirmation } from '../hooks/useWriteConfirmation';
import type { DeviceWriteRequest } from '../services/applyDeviceWrite';
import { StalePreviewError } from '../services/captureDeviceContacts';
import { linkBookToDevice } from '../services/linkBookToDevice';
import type { DeviceWritePreview } from '../services/previewDeviceWrite';
import { needsPolicy } from '../services/previewItems';
import { PolicyChoice } from './PolicyChoice';
import { PreviewList } from './PreviewList';

interface WritePreviewProps {
  header: ReactNode;
  preview: DeviceWritePreview;
  onWrite: (request: DeviceWriteRequest) => Promise<void>;
  /** Called when the book or the device no longer matches `preview`. */
  onStale: () => void;
}

export function WritePreview({ header, preview, onWrite, onStale }: WritePreviewProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const { showToast, showErrorToast } = useToasts();
  const confirmWrite = useWriteConfirmation(preview);
  const [policy, setPolicy] = useState<DeviceOnlyPolicy | null>(needsPolicy(preview) ? null : 'keep');
  const { book, planByPolicy } = preview;
  const plan = policy && planByPolicy[policy];
  const changesOnlyBook = book.isLocal && plan !== null && countPlanSteps(plan) === 0;
  const replaceLabel = t(book.isLocal ? 'deviceContacts.policy.remove' : 'deviceContacts.policy.replace');

  async function applyPlan(chosenPolicy: DeviceOnlyPolicy): Promise<void> {
    if (changesOnlyBook) {
      await linkBookToDevice(services, book, planByPolicy[chosenPolicy]);
      showToast(t('deviceContacts.confirm.kept', { name: book.name }));
      navigation.goBack();
    } else {
      const request = await confirmWrite(chosenPolicy);
      if (request) await onWrite(request);
    }
  }

  const submitPlan = useAction(async () => {
    try {
      if (policy) await applyPlan(policy);
    } catch (error) {
      if (!(error instanceof StalePreviewError || (error instanceof AppError && error.code === 'bookChanged')))
        throw error;
      showErrorToast(t('deviceContacts.preview.stale'));
      onStale();
    }
  });

  const footer = (
    <>
      {!policy && (
        <Text variant="secondary" color="textSecondary" align="center">
          {t('deviceContacts.policy.required', { replaceLabel })}
        </Text>
      )}
      <Button
        label={t(changesOnlyBook ? 'common.save' : 'deviceContacts.confirm.write')}
        isDisabled={!policy}
        onPress={submitPlan.run}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <PreviewList preview={preview} policy={policy}>
        {needsPolicy(preview) && (
          <PolicyChoice preview={preview} replaceLabel={replaceLabel} policy={policy} onChange={setPolicy} />
        )}
        {plan && plan.removals.length > 0 && (
          <Banner
            tone="warning"
            message={t(`deviceContacts.preview.snapshotLimits.${services.system.operatingSystem}`)}
          />
        )}
      </PreviewList>
    </Screen>
  );
}
