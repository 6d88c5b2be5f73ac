import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../navigation/navigation';
import { useBulkSend } from '../../../store/messages';
import { Card } from '../../../ui/Card';
import { IconCircle } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { READABLE_COLUMN, SPACING } from '../../../ui/theme/metrics';
import { formatUnfinishedSend } from '../services/formatMessages';

/** Leads back into the send in progress. It renders nothing when there is none. */
export function UnfinishedSendCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: send } = useBulkSend();
  if (!send) return null;
  return (
    <View style={styles.column}>
      <Card>
        <Row
          leading={<IconCircle name="schedule-send" tone="warning" />}
          title={t('messages.unfinished.resume')}
          subtitle={formatUnfinishedSend(send)}
          hasChevron
          onPress={() => navigation.navigate('BulkSend', { shouldResume: true })}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...READABLE_COLUMN, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
