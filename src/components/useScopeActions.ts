import { useTranslation } from 'react-i18next';
import type { ContactScope } from '../domain/book';
import { useAppNavigation } from '../navigation/navigation';
import type { IconName } from '../ui/Icon';
import { useExportContacts } from './fileExport/useExportContacts';

export interface ScopeAction {
  label: string;
  icon: IconName;
  run: (scope: ContactScope) => Promise<void> | void;
}

/** The actions that a book, a group and a selection have in common. Only `exportAction` is asynchronous. */
export function useScopeActions(): Record<
  'messageAction' | 'transferAction' | 'printAction' | 'exportAction',
  ScopeAction
> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const exportContacts = useExportContacts();
  return {
    messageAction: {
      label: t('selection.message'),
      icon: 'send',
      run: (scope) => navigation.navigate('BulkSend', { scope }),
    },
    transferAction: {
      label: t('transfer.action'),
      icon: 'swap-horiz',
      run: (scope) => navigation.navigate('SendContacts', { scope }),
    },
    printAction: {
      label: t('print.action'),
      icon: 'print',
      run: (scope) => navigation.navigate('Print', { scope }),
    },
    exportAction: { label: t('common.export'), icon: 'ios-share', run: exportContacts },
  };
}
