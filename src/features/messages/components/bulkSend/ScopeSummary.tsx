import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactAvatar } from '../../../../components/ContactAvatar';
import { listContactsByIds, listScopeContactIds } from '../../../../database/contactLists';
import type { ContactScope } from '../../../../domain/book';
import { formatDisplayName } from '../../../../i18n/formatValues';
import { useDatabaseQuery } from '../../../../store/queries';
import { Card } from '../../../../ui/Card';
import { Row } from '../../../../ui/Row';
import { SkeletonRow } from '../../../../ui/Skeleton';

/** Shows "Ann Lee and 149 others". `scope` must not change while this is mounted. */
export function ScopeSummary({ scope }: { scope: ContactScope }): ReactNode {
  const { t } = useTranslation();
  // `scope` may hold 100,000 ids, which is too many to hash on each render.
  const { data, isPending } = useDatabaseQuery(['scopeSummary', useId()], async ({ database }) => {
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
