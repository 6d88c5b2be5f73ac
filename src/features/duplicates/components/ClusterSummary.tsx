import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ContactSummary } from '../../../domain/contact';
import { i18n } from '../../../i18n';
import type { BookCluster } from '../../../services/findBookDuplicates';
import { Badge } from '../../../ui/Badge';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';
import { AvatarStack } from './AvatarStack';

function isIdentical({ contactIds, identicalIdSets }: BookCluster): boolean {
  return identicalIdSets[0]?.length === contactIds.length;
}

export function listReasonLabels(cluster: BookCluster): string[] {
  if (isIdentical(cluster)) return [i18n.t('duplicates.reasons.identical')];
  return cluster.reasons.map((reason) => i18n.t(`duplicates.reasons.${reason}`));
}

interface ClusterSummaryProps {
  variant: 'row' | 'card';
  contacts: readonly ContactSummary[];
  title: string;
  subtitle?: string;
  /** Omitted for hand-picked contacts, which have no reasons. */
  cluster?: BookCluster;
}

export function ClusterSummary({ variant, contacts, title, subtitle, cluster }: ClusterSummaryProps): ReactNode {
  return (
    <View style={styles.summary}>
      <AvatarStack contacts={contacts} size={variant === 'row' ? 36 : 48} />
      <View style={styles.texts}>
        <Text variant={variant === 'row' ? 'title' : 'heading'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {cluster && (
          <View style={styles.badges}>
            {listReasonLabels(cluster).map((label) => (
              <Badge key={label} label={label} tone={isIdentical(cluster) ? 'success' : 'warning'} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
});
