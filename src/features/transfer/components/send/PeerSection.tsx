import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Peer } from '../../../../protocol/bluetooth/discovery';
import { Banner } from '../../../../ui/Banner';
import { Button } from '../../../../ui/Button';
import { Card } from '../../../../ui/Card';
import { Icon, IconCircle } from '../../../../ui/Icon';
import { Row } from '../../../../ui/Row';
import { Section } from '../../../../ui/Section';
import { SkeletonRow } from '../../../../ui/Skeleton';
import { Text } from '../../../../ui/Text';
import { SPACING } from '../../../../ui/theme/metrics';
import { useNearbyPeers } from '../../hooks/useNearbyPeers';
import { formatPeerTag } from '../../services/transferText';
import { BluetoothPrompt } from '../BluetoothPrompt';
import { NoticeCard } from '../NoticeCard';

function ScanIndicator(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.indicator}>
      <Icon name="bluetooth-searching" size={16} color="primary" />
      <Text variant="chip" color="primary">
        {t('transfer.peers.scanning')}
      </Text>
    </View>
  );
}

export function PeerSection({ onSelect }: { onSelect: (peer: Peer) => void }): ReactNode {
  const { t } = useTranslation();
  const { peers, status, retry, needsConsent, giveConsent, hasScanTimedOut } = useNearbyPeers();

  function renderContent(): ReactNode {
    if (needsConsent) {
      return (
        <NoticeCard
          icon="bluetooth"
          title={t('transfer.peers.consentTitle')}
          message={t('transfer.peers.consentMessage')}
        >
          <Button label={t('transfer.peers.find')} onPress={giveConsent} />
        </NoticeCard>
      );
    }
    if (status.stage === 'failed') return <BluetoothPrompt error={status.error} onRetry={retry} />;
    if (peers.length === 0 && hasScanTimedOut) {
      return (
        <NoticeCard icon="radar" title={t('transfer.peers.noneTitle')} message={t('transfer.peers.noneMessage')} />
      );
    }
    return (
      <>
        <Card>
          {peers.length === 0 && <SkeletonRow />}
          {peers.map((peer) => (
            <Row
              key={peer.advertisementId}
              leading={<IconCircle name="smartphone" tone="success" />}
              title={formatPeerTag(peer.advertisementId)}
              subtitle={t(`transfer.peers.proximity.${peer.proximity}`)}
              hasChevron
              onPress={() => onSelect(peer)}
            />
          ))}
        </Card>
        <Banner message={t('transfer.peers.hint')} />
      </>
    );
  }

  return (
    <Section title={t('transfer.peers.title')} trailing={status.stage === 'running' && <ScanIndicator />}>
      {renderContent()}
    </Section>
  );
}

const styles = StyleSheet.create({ indicator: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs } });
