import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../ui/Button';
import { ConfirmButtons } from '../../../../ui/sheets/ConfirmButtons';
import type { SendFlow } from '../../services/sendFlow';
import type { SendState } from '../../services/sendState';

interface SendingFooterProps {
  flow: SendFlow;
  state: SendState;
  onClose: () => void;
}

export function SendingFooter({ flow, state, onClose }: SendingFooterProps): ReactNode {
  const { t } = useTranslation();
  const advanceFlow = (): void => void flow.advance();
  switch (state.stage) {
    case 'warning':
      return <ConfirmButtons label={t('common.continue')} onPress={advanceFlow} onCancel={onClose} />;
    case 'completed':
      return <Button label={t('common.done')} onPress={onClose} />;
    case 'failed':
      if (state.failure.reason === 'tooLarge') return <Button label={t('transfer.sending.goBack')} onPress={onClose} />;
      return (
        <ConfirmButtons
          label={t('common.retry')}
          onPress={advanceFlow}
          cancelLabel={t('transfer.sending.goBack')}
          onCancel={onClose}
        />
      );
    default:
      return state.stage === 'offered' && !state.isCodeConfirmed ? (
        <ConfirmButtons
          label={t('transfer.code.match')}
          onPress={flow.confirmCode}
          cancelLabel={t('transfer.code.differ')}
          onCancel={() => flow.cancel('codesDiffer')}
        />
      ) : (
        <Button variant="dangerOutline" label={t('transfer.cancel')} onPress={flow.cancel} />
      );
  }
}
