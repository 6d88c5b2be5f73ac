import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactAccess, useRequestContactAccess, useSyncError } from '../../store/deviceContacts';
import { Banner } from '../../ui/Banner';
import { useAction } from '../../ui/useAction';

/** Says why the local book is out of sync with the phone. It renders nothing while sync works. */
export function ContactAccessBanner(): ReactNode {
  const { t } = useTranslation();
  const { data: access, isError, refetch: restartSync } = useContactAccess();
  const syncError = useSyncError();
  const requestAccess = useAction(useRequestContactAccess());

  if (isError || syncError) {
    const action = { label: t('common.retry'), onPress: (): void => void restartSync() };
    return <Banner tone="danger" message={t('books.banner.syncFailed')} action={action} />;
  }
  if (!access || access === 'full') return null;
  const canAsk = access === 'undetermined';
  return (
    <Banner
      tone={canAsk ? 'primary' : 'warning'}
      message={t(`books.banner.${access}`)}
      action={{ label: t(canAsk ? 'deviceContacts.allowAccess' : 'common.openSettings'), onPress: requestAccess.run }}
    />
  );
}
