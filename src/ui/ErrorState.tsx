import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/describeError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      picture="error-outline"
      tone="danger"
      title={title ?? t('errors.loadTitle')}
      message={describeError(error)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
