import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactAvatar } from '../../../../components/ContactAvatar';
import { listContactsByIds, listScopeContactIds } from '../../../../database/contactLists';
import type { ContactScope } from '../../../../domain/book';
import { formatDisplayName } from '../../../../i18n/formatValues';
import { useDatabaseQuery } from '../../../../store/queries';
import { getScopeKey } from '../../../../store/scopeKey';
import { Card } from '../../../../ui/Card';
import { Row } from '../../../../ui/Row';
import { SkeletonRow } from '../../../../ui/Skeleton';

/** Shows "Ann Lee and 149 others". */
export function ScopeSummary({ scope }: { scope: ContactScope }): ReactNode {
  const { t } = useTranslation();
  const { data, isPending } = useDatabaseQuery(['scopeSummary', getScopeKey(scope)], async ({ database }) => {
    const contactIds = await listScopeContactIds(database, scope);
    const [firstContact] = await listContactsByIds(database, contactIds.slice(0, 1));
    return { firstContact, otherCount: contactIds.length - 1 };
  });
  if (isPending) {
    return (
      <Card>
        <SkeletonRow />
      </Card>
    );
  }
  if (!data?.firstContact) return null;
  const name = formatDisplayName(data.firstContact.displayName);
  return (
    <Card>
      <Row
        leading={<ContactAvatar contact={data.firstContact} />}
        overline={t('messages.recipients.to')}
        title={data.otherCount === 0 ? name : t('messages.recipients.nameAndOthers', { name, count: data.otherCount })}
      />
    </Card>
  );
}
