import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';

export function MissingContactState({ onOpenTrash }: { onOpenTrash: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      picture="person-off"
      title={t('contacts.detail.missingTitle')}
      message={t('contacts.detail.missingMessage')}
    >
      <Button variant="tonal" label={t('contacts.detail.openTrash')} onPress={onOpenTrash} />
    </EmptyState>
  );
}
