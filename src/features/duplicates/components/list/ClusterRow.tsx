import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listContactsByIds } from '../../../../database/contactLists';
import { formatDisplayName } from '../../../../i18n/formatValues';
import type { BookCluster } from '../../../../services/findBookDuplicates';
import { useDatabaseQuery } from '../../../../store/queries';
import { Icon } from '../../../../ui/Icon';
import { ROW_LAYOUT } from '../../../../ui/RowContent';
import { SkeletonRow } from '../../../../ui/Skeleton';
import { Touchable } from '../../../../ui/Touchable';
import { STACKED_AVATAR_COUNT } from '../AvatarStack';
import { ClusterSummary, listReasonLabels } from '../ClusterSummary';

interface ClusterRowProps {
  cluster: BookCluster;
  onOpen: (contactId: string) => void;
}

export function ClusterRow({ cluster, onOpen }: ClusterRowProps): ReactNode {
  const { t } = useTranslation();
  const shownIds = cluster.contactIds.slice(0, STACKED_AVATAR_COUNT);
  const { data: contacts = [] } = useDatabaseQuery(['clusterRow', shownIds], ({ database }) =>
    listContactsByIds(database, shownIds),
  );
  const [firstContact] = contacts;
  if (!firstContact) {
    return (
      <View style={styles.row}>
        <SkeletonRow />
      </View>
    );
  }

  const title = [...new Set(contacts.map((contact) => formatDisplayName(contact.displayName)))].join(' · ');
  const subtitle = t('common.contactCount', { count: cluster.contactIds.length });
  return (
    <Touchable
      role="button"
      aria-label={[title, subtitle, ...listReasonLabels(cluster)].join(', ')}
      feedback="highlight"
      onPress={() => onOpen(firstContact.id)}
      style={[ROW_LAYOUT, styles.row]}
    >
      <ClusterSummary variant="row" contacts={contacts} title={title} subtitle={subtitle} cluster={cluster} />
      <Icon name="chevron-right" color="iconMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 92, justifyContent: 'center' } });
