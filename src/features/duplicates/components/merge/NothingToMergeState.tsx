import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../ui/Button';
import { EmptyState } from '../../../../ui/EmptyState';

export function NothingToMergeState({ onContinue }: { onContinue: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState picture="merge" title={t('duplicates.tooFew.title')} message={t('duplicates.tooFew.message')}>
      <Button label={t('common.continue')} onPress={onContinue} />
    </EmptyState>
  );
}
