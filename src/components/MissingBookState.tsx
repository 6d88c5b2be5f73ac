import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showTab, useAppNavigation } from '../navigation/navigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** For a screen that stays in a tab's stack while its book is deleted in another tab. */
export function MissingBookState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState picture="history" title={t('backups.missingBook.title')} message={t('backups.missingBook.message')}>
      <Button
        variant="tonal"
        label={t('backups.missingBook.action')}
        onPress={() => showTab(navigation, 'More', { screen: 'Backups' })}
      />
    </EmptyState>
  );
}
