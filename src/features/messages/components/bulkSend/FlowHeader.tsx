import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../../../ui/headers/StackHeader';
import { StepIndicator } from '../../../../ui/StepIndicator';
import type { FlowState } from '../../services/flowState';

const INDICATOR_STEPS = ['recipients', 'template', 'preview', 'send'] as const;

const INDICATOR_INDEX_BY_STEP: Record<FlowState['step'], number> = {
  recipients: 0,
  template: 1,
  preview: 2,
  batchText: 2,
  sending: 3,
  summary: 3,
};

export function FlowHeader({ step, onClose }: { step: FlowState['step']; onClose?: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StackHeader title={t('messages.flow.title')} leading={onClose ? 'close' : 'back'} onLeadingPress={onClose}>
      <StepIndicator
        labels={INDICATOR_STEPS.map((name) => t(`messages.flow.steps.${name}`))}
        currentIndex={INDICATOR_INDEX_BY_STEP[step]}
      />
    </StackHeader>
  );
}
