import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../store/services';
import { Button } from '../../../ui/Button';
import { Columns } from '../../../ui/Columns';
import { useAction } from '../../../ui/useAction';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { describeProblem } from '../services/transferText';
import { NoticeCard } from './NoticeCard';

/** Explains why scanning or advertising stopped, and what to do. */
export function BluetoothPrompt({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const { problem, ...heading } = describeProblem(error);
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);
  const openSettings = useAction(async () => {
    setHasOpenedSettings(true);
    await system.openAppSettings();
  });
  useAnnouncement(heading.title);

  // Android's permission prompt also ends in a foreground event, so retrying on every one would repeat the prompt.
  useEffect(() => (hasOpenedSettings ? system.onForeground(onRetry) : undefined), [hasOpenedSettings, system, onRetry]);

  return (
    <NoticeCard {...heading}>
      {problem !== 'unsupported' && (
        <Columns>
          <Button variant="tonal" label={t('common.retry')} onPress={onRetry} />
          {problem === 'permissionDenied' && <Button label={t('common.openSettings')} onPress={openSettings.run} />}
        </Columns>
      )}
    </NoticeCard>
  );
}
