import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isDeliveryComplete, type BulkSend, type DeliveryStatus } from '../../../../domain/messages/bulkSend';
import { Badge } from '../../../../ui/Badge';
import { Card } from '../../../../ui/Card';
import { Text } from '../../../../ui/Text';
import type { Tone } from '../../../../ui/theme/colors';
import { SPACING } from '../../../../ui/theme/metrics';
import { createStyleHook } from '../../../../ui/theme/theme';
import { useAnnouncement } from '../../../../ui/useAnnouncement';
import { formatSendPosition } from '../../services/formatMessages';

const TONE_BY_STATUS: Record<DeliveryStatus, Tone> = {
  pending: 'primary',
  opened: 'indigo',
  sent: 'success',
  cancelled: 'warning',
};

export function SendProgressCard({ send }: { send: BulkSend }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currentDelivery, deliveryCount } = send;
  const { index, status } = currentDelivery;
  const positionText = formatSendPosition(send);
  const statusText = t(`messages.statuses.${status}`);
  const passedCount = isDeliveryComplete(currentDelivery) ? index + 1 : index;
  useAnnouncement(`${positionText}, ${statusText}`);
  return (
    <Card variant="padded">
      <View style={styles.titleLine}>
        <Text role="heading" variant="heading">
          {positionText}
        </Text>
        <Badge tone={TONE_BY_STATUS[status]} label={statusText} />
      </View>
      <View aria-hidden style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * passedCount) / deliveryCount}%` }]} />
      </View>
      <Text variant="secondary" color="textSecondary">
        {t(`messages.sending.hints.${status}`)}
      </Text>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.border },
  bar: { height: '100%', backgroundColor: colors.accent },
}));
