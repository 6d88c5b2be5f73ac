import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExportContacts } from '../../../components/fileExport/useExportContacts';
import type { ContactScope } from '../../../domain/book';
import type { Group } from '../../../domain/group';
import { useAppNavigation } from '../../../navigation/navigation';
import { Card } from '../../../ui/Card';
import { RoundAction, RoundActionRow } from '../../../ui/RoundAction';
import { useAction } from '../../../ui/useAction';

/** The actions on all members of `group`. */
export function GroupActionsCard({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const exportContacts = useAction(useExportContacts());
  const scope: ContactScope = { kind: 'group', bookId: group.bookId, groupId: group.id };
  return (
    <Card variant="padded">
      <RoundActionRow>
        <RoundAction
          icon="send"
          tone="primary"
          label={t('selection.message')}
          onPress={() => navigation.navigate('BulkSend', { scope })}
        />
        <RoundAction
          icon="swap-horiz"
          tone="warning"
          label={t('selection.transfer')}
          onPress={() => navigation.navigate('SendContacts', { scope })}
        />
        <RoundAction
          icon="print"
          tone="indigo"
          label={t('selection.print')}
          onPress={() => navigation.navigate('Print', { scope })}
        />
        <RoundAction
          icon="ios-share"
          tone="success"
          label={t('selection.export')}
          onPress={() => exportContacts.run(scope)}
        />
      </RoundActionRow>
    </Card>
  );
}
