import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

export function NoMatchesState({ filterText, onClear }: { filterText: string; onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      picture="search-off"
      title={t('contactList.noMatches.title')}
      message={t('contactList.noMatches.message', { text: filterText.trim() })}
    >
      <Button variant="tonal" label={t('contactList.showAll')} onPress={onClear} />
    </EmptyState>
  );
}
