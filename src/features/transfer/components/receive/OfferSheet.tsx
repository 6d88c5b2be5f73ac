import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IncomingTransfer } from '../../../../protocol/receiver/incomingTransfer';
import { BookCover } from '../../../../ui/BookCover';
import { ConfirmButtons } from '../../../../ui/sheets/ConfirmButtons';
import { Text } from '../../../../ui/Text';
import { TextButton } from '../../../../ui/TextButton';
import { SPACING } from '../../../../ui/theme/metrics';
import { useAnnouncement } from '../../../../ui/useAnnouncement';
import type { OfferAnswer } from '../../services/receiveFlow';
import { formatPackageName } from '../../services/transferText';
import { CodePanel } from '../CodePanel';
import { OfferStatistics } from '../OfferStatistics';

interface OfferSheetProps {
  transfer: IncomingTransfer;
  onAnswer: (answer: OfferAnswer) => void;
}

export function OfferSheet({ transfer: { offer, code }, onAnswer }: OfferSheetProps): ReactNode {
  const { t } = useTranslation();
  const title = t('transfer.offer.title', { peerName: offer.deviceName, packageName: formatPackageName(offer) });
  useAnnouncement(title);
  return (
    <>
      <View style={styles.heading}>
        <BookCover />
        <Text role="heading" variant="sheetTitle" style={styles.title}>
          {title}
        </Text>
      </View>
      <OfferStatistics offer={offer} />
      <CodePanel code={code} caption={t('transfer.offer.codeCaption')} />
      <View style={styles.buttons}>
        <ConfirmButtons
          label={t('transfer.offer.accept')}
          onPress={() => onAnswer('accepted')}
          cancelLabel={t('transfer.offer.reject')}
          onCancel={() => onAnswer('rejected')}
        />
        <TextButton label={t('transfer.code.differ')} onPress={() => onAnswer('codesDiffer')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  buttons: { gap: SPACING.xs, marginBottom: -SPACING.sm },
});
