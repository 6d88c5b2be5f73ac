import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countPlanSteps } from '../../../domain/deviceSync/planDeviceWrite';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { ProgressRing } from '../../../ui/ProgressRing';
import { getStepStatus, ProgressStepRow } from '../../../ui/ProgressStepRow';
import { Screen, ScrollBody } from '../../../ui/Screen';
import { useAction } from '../../../ui/useAction';
import { useStopConfirmation } from '../../../ui/useStopConfirmation';
import type { DeviceWriteRequest } from '../services/applyDeviceWrite';

interface PhaseRowProps {
  title: string;
  /** Negative while an earlier phase runs. */
  completedCount: number;
  totalCount: number;
}

function PhaseRow({ title, completedCount, totalCount }: PhaseRowProps): ReactNode {
  const { t } = useTranslation();
  const position = Math.max(0, Math.min(completedCount, totalCount));
  const status = getStepStatus({ isStarted: completedCount >= 0, isDone: position === totalCount });
  return (
    <ProgressStepRow status={status} title={title} detail={t('common.progress', { position, total: totalCount })} />
  );
}

interface WriteProgressProps {
  request: DeviceWriteRequest;
  completedCount: number;
  onStop: () => void;
}

export function WriteProgress({ request: { preview, policy }, completedCount, onStop }: WriteProgressProps): ReactNode {
  const { t } = useTranslation();
  const plan = preview.planByPolicy[policy];
  const title = t('deviceContacts.progress.title', { name: preview.book.name });
  const phases = [
    { kind: 'add', startIndex: 0, stepCount: plan.additions.length },
    { kind: 'update', startIndex: plan.additions.length, stepCount: plan.updates.length },
    { kind: 'remove', startIndex: plan.additions.length + plan.updates.length, stepCount: plan.removals.length },
  ] as const;

  const confirmStop = useStopConfirmation(true, {
    icon: 'pause',
    title: t('deviceContacts.progress.stopTitle'),
    message: t('deviceContacts.progress.stopMessage'),
    confirmLabel: t('deviceContacts.progress.stop'),
    cancelLabel: t('deviceContacts.progress.keepWriting'),
  });
  const requestStop = useAction(async () => {
    if (await confirmStop()) onStop();
  });
  usePreventRemove(true, () => requestStop.run());

  return (
    <Screen
      header={
        <StackHeader title={t('deviceContacts.progress.header')} leading="close" onLeadingPress={requestStop.run} />
      }
      footer={<Button variant="dangerOutline" label={t('deviceContacts.progress.stop')} onPress={requestStop.run} />}
    >
      <ScrollBody>
        <ProgressRing
          fraction={completedCount / countPlanSteps(plan)}
          title={title}
          subtitle={t('deviceContacts.progress.subtitle')}
        />
        <Card>
          <ProgressStepRow status="done" title={t('deviceContacts.progress.snapshot')} />
          {phases
            .filter((phase) => phase.stepCount > 0)
            .map(({ kind, startIndex, stepCount }) => (
              <PhaseRow
                key={kind}
                title={t(`deviceContacts.progress.${kind}`)}
                completedCount={completedCount - startIndex}
                totalCount={stepCount}
              />
            ))}
        </Card>
      </ScrollBody>
    </Screen>
  );
}
