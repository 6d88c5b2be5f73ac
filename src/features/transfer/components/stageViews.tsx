import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TransferError } from '../../../protocol/errors';
import type { Offer } from '../../../protocol/messages';
import { EmptyState } from '../../../ui/EmptyState';
import { playHaptic } from '../../../ui/haptics';
import { TintedCircle } from '../../../ui/Icon';
import { Spinner } from '../../../ui/Spinner';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { describeProblem } from '../services/transferText';
import { OfferStatistics } from './OfferStatistics';

interface WaitingViewProps {
  title: string;
  message: string;
  children?: ReactNode;
}

export function WaitingView({ title, message, children }: WaitingViewProps): ReactNode {
  useAnnouncement(title);
  const spinner = (
    <TintedCircle tone="primary" size={88}>
      <Spinner label={title} />
    </TintedCircle>
  );
  return (
    <EmptyState picture={spinner} title={title} message={message}>
      {children}
    </EmptyState>
  );
}

export function CompletedView({ offer, message }: { offer: Offer; message: string }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(message);
  useEffect(() => playHaptic('success'), []);
  return (
    <EmptyState picture="check" tone="success" title={t('transfer.completed')} message={message}>
      <OfferStatistics offer={offer} />
    </EmptyState>
  );
}

interface FailedViewProps {
  failure: TransferError;
  peerName: string;
  children?: ReactNode;
}

export function FailedView({ failure, peerName, children }: FailedViewProps): ReactNode {
  const { problem, icon, tone, title, message } = describeProblem(failure, peerName);
  useAnnouncement(title);
  useEffect(() => {
    if (problem !== 'cancelled') playHaptic('error');
  }, [problem]);
  return (
    <EmptyState picture={icon} tone={tone} title={title} message={message}>
      {children}
    </EmptyState>
  );
}
