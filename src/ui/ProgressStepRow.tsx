import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const ICON_BY_STATUS = {
  pending: { name: 'radio-button-unchecked', color: 'iconMuted' },
  active: { name: 'timelapse', color: 'accent' },
  done: { name: 'check-circle', color: 'success' },
} as const;

type StepStatus = keyof typeof ICON_BY_STATUS;

export function getStepStatus({ isStarted, isDone }: { isStarted: boolean; isDone: boolean }): StepStatus {
  if (isDone) return 'done';
  return isStarted ? 'active' : 'pending';
}

interface ProgressStepRowProps {
  status: StepStatus;
  title: string;
  detail?: string;
}

/** One step of a running job, for a card below its `ProgressRing`. */
export function ProgressStepRow({ status, title, detail }: ProgressStepRowProps): ReactNode {
  const trailing = (
    <Text variant="secondary" color="textSecondary">
      {detail}
    </Text>
  );
  return <Row leading={<Icon {...ICON_BY_STATUS[status]} />} title={title} trailing={trailing} />;
}
