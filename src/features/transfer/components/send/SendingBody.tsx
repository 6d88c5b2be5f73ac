import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PackageRequest } from '../../../../domain/transferPackage';
import { formatByteCount } from '../../../../i18n/formatValues';
import { EmptyState } from '../../../../ui/EmptyState';
import { estimateBluetoothSeconds } from '../../services/estimates';
import type { SendState } from '../../services/sendState';
import { formatDuration, formatPackageName } from '../../services/transferText';
import { CodePanel } from '../CodePanel';
import { OfferStatistics } from '../OfferStatistics';
import { ProgressView } from '../ProgressView';
import { CompletedView, FailedView, WaitingView } from '../stageViews';
import { SendAsFileButton } from './SendAsFileButton';

const ICON_BY_WARNING = { largePackage: 'warning-amber', wifiOff: 'wifi-off' } as const;

function CodeComparison({ offer, peerName, code, isCodeConfirmed }: SendState & { stage: 'offered' }): ReactNode {
  const { t } = useTranslation();
  const codePanel = <CodePanel code={code} caption={t('transfer.code.caption')} />;
  if (isCodeConfirmed) {
    return (
      <WaitingView title={t('transfer.waitingFor', { peerName })} message={t('transfer.sending.waitingMessage')}>
        {codePanel}
      </WaitingView>
    );
  }
  // The code comes first, so that large text cannot push it out of view while its confirm button shows.
  return (
    <EmptyState
      picture={codePanel}
      title={t('transfer.sending.compareTitle')}
      message={t('transfer.sending.compareMessage', { peerName })}
    >
      <OfferStatistics offer={offer} />
    </EmptyState>
  );
}

export function SendingBody({ state, request }: { state: SendState; request: PackageRequest }): ReactNode {
  const { t } = useTranslation();
  switch (state.stage) {
    case 'preparing': {
      const counts = { position: state.completedCount, total: state.totalCount };
      const message = state.totalCount > 0 ? t('transfer.sending.preparedPhotos', counts) : t('common.working');
      return <WaitingView title={t('transfer.sending.preparing')} message={message} />;
    }
    case 'warning': {
      const { offer, warning } = state;
      const size = formatByteCount(offer.byteCount);
      const duration = formatDuration(estimateBluetoothSeconds(offer.byteCount));
      return (
        <EmptyState
          picture={ICON_BY_WARNING[warning]}
          tone="warning"
          title={t(`transfer.warnings.${warning}.title`)}
          message={t(`transfer.warnings.${warning}.message`, { size, duration })}
        >
          <OfferStatistics offer={offer} />
          <SendAsFileButton request={request} />
        </EmptyState>
      );
    }
    case 'connecting':
      return (
        <WaitingView
          title={t('transfer.sending.connecting', { peerName: state.peerName })}
          message={t('transfer.sending.connectingMessage')}
        />
      );
    case 'offered':
      return <CodeComparison {...state} />;
    case 'transferring':
      return (
        <ProgressView direction="sending" offer={state.offer} peerName={state.peerName} progress={state.progress} />
      );
    case 'completed': {
      const names = { packageName: formatPackageName(state.offer), peerName: state.peerName };
      return <CompletedView offer={state.offer} message={t('transfer.sending.completed', names)} />;
    }
    case 'failed':
      return (
        <FailedView failure={state.failure} peerName={state.peerName}>
          <SendAsFileButton request={request} />
        </FailedView>
      );
  }
}
