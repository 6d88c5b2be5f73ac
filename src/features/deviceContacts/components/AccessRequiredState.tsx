import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContactAccess } from '../../../platform/deviceContacts';
import { useRequestContactAccess } from '../../../store/deviceContacts';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { useAction } from '../../../ui/useAction';

export function AccessRequiredState({ access, bookName }: { access: ContactAccess; bookName: string }): ReactNode {
  const { t } = useTranslation();
  const requestAccess = useAction(useRequestContactAccess());
  const isLimited = access === 'limited';
  return (
    <EmptyState
      picture={isLimited ? 'rule' : 'lock-person'}
      tone="warning"
      title={t(isLimited ? 'deviceContacts.access.limitedTitle' : 'deviceContacts.access.title')}
      message={
        isLimited ? t('deviceContacts.access.limitedMessage') : t('deviceContacts.access.message', { name: bookName })
      }
    >
      <Button
        label={t(access === 'undetermined' ? 'deviceContacts.allowAccess' : 'common.openSettings')}
        onPress={requestAccess.run}
      />
    </EmptyState>
  );
}
