import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countPlanSteps } from '../../../domain/deviceSync/planDeviceWrite';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { Icon } from '../../../ui/Icon';
import { ProgressRing } from '../../../ui/ProgressRing';
import { Row } from '../../../ui/Row';
import { Screen, ScrollBody } from '../../../ui/Screen';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import { useSheets } from '../../../ui/sheets/useSheets';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';
import { useAction } from '../../../ui/useAction';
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
  let icon = <Icon name="timelapse" color="accent" />;
  if (completedCount < 0) icon = <Icon name="radio-button-unchecked" color="iconMuted" />;
  if (position === totalCount) icon = <Icon name="check-circle" color="success" />;
  const progress = (
    <Text variant="secondary" color="textSecondary">
      {t('common.progress', { position, total: totalCount })}
    </Text>
  );
  return <Row leading={icon} title={title} trailing={progress} />;
}

interface WriteProgressProps {
  request: DeviceWriteRequest;
  completedCount: number;
  onStop: () => void;
}

export function WriteProgress({ request: { preview, policy }, completedCount, onStop }: WriteProgressProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const sheetControllerRef = useRef<AbortController>(null);
  const plan = preview.planByPolicy[policy];
  const title = t('deviceContacts.progress.title', { name: preview.book.name });
  const phases = [
    { kind: 'add', startIndex: 0, stepCount: plan.additions.length },
    { kind: 'update', startIndex: plan.additions.length, stepCount: plan.updates.length },
    { kind: 'remove', startIndex: plan.additions.length + plan.updates.length, stepCount: plan.removals.length },
  ] as const;

  const confirmStop = useAction(async () => {
    sheetControllerRef.current = new AbortController();
    const isConfirmed = await openSheet<boolean>(
      (close) => (
        <ConfirmSheet
          icon="pause"
          tone="danger"
          title={t('deviceContacts.progress.stopTitle')}
          message={t('deviceContacts.progress.stopMessage')}
          confirmLabel={t('deviceContacts.progress.stop')}
          cancelLabel={t('deviceContacts.progress.keepWriting')}
          onClose={close}
        />
      ),
      { signal: sheetControllerRef.current.signal },
    );
    if (isConfirmed) onStop();
  });
  usePreventRemove(true, () => confirmStop.run());
  // The question is obsolete once the write has ended.
  useEffect(() => () => sheetControllerRef.current?.abort(), []);

  return (
    <Screen
      header={
        <StackHeader title={t('deviceContacts.progress.header')} leading="close" onLeadingPress={confirmStop.run} />
      }
      footer={<Button variant="dangerOutline" label={t('deviceContacts.progress.stop')} onPress={confirmStop.run} />}
    >
      <ScrollBody>
        <View style={styles.summary}>
          <ProgressRing fraction={completedCount / countPlanSteps(plan)} label={title} />
          <Text variant="sheetTitle" align="center" style={styles.title}>
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary" align="center">
            {t('deviceContacts.progress.subtitle')}
          </Text>
        </View>
        <Card>
          <Row leading={<Icon name="check-circle" color="success" />} title={t('deviceContacts.progress.snapshot')} />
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

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingTop: SPACING.xxl, paddingBottom: SPACING.sm },
  title: { marginTop: SPACING.lg },
});
