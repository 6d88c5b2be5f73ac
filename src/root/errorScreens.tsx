import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError, isDiskFullError } from '../domain/errors';
import { i18n } from '../i18n';
import { describeError } from '../i18n/describeError';
import { ShelfMark } from '../ui/BookCover';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

function FatalErrorScreen({
  title,
  message,
  onRetry,
}: {
  title: string;
  message: string;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={null}>
      <EmptyState picture={<ShelfMark />} title={title} message={message}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

/** Offers no reset: whatever stopped the start, the stored data stays as it is. */
export function StartupErrorScreen({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const hasKnownCause = error instanceof AppError || isDiskFullError(error);
  return (
    <FatalErrorScreen
      title={t('errors.startupTitle')}
      message={hasKnownCause ? describeError(error) : t('errors.startupMessage')}
      onRetry={onRetry}
    />
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FatalErrorScreen
        title={i18n.t('errors.crashTitle')}
        message={i18n.t('errors.crashMessage')}
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
