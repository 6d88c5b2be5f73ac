import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../../../store/services';
import { Icon } from '../../../../ui/Icon';
import { Text } from '../../../../ui/Text';
import { SPACING } from '../../../../ui/theme/metrics';
import { createStyleHook } from '../../../../ui/theme/theme';
import { getTransferLink } from '../../services/sharedTransferLink';
import { formatPeerTag } from '../../services/transferText';

const OUTER_DIAMETER = 176;
const RINGS = [
  { diameter: OUTER_DIAMETER, opacity: 0.08 },
  { diameter: 132, opacity: 0.14 },
  { diameter: 88, opacity: 1 },
];

/** Shows the tag under which senders find this phone. */
export function VisibilityIndicator({ isVisible }: { isVisible: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { advertisementId } = getTransferLink(useServices());
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.rings}>
        {RINGS.map(({ diameter, opacity }) => (
          <View key={diameter} style={[styles.ring, { width: diameter, height: diameter, opacity }]} />
        ))}
        <Icon name="wifi-tethering" size={44} color="onPrimary" />
      </View>
      <Text variant="label" color={isVisible ? 'success' : 'textSecondary'} align="center">
        {t(isVisible ? 'transfer.receive.visible' : 'transfer.receive.starting')}
      </Text>
      <Text role="heading" variant="screenTitle" align="center">
        {formatPeerTag(advertisementId)}
      </Text>
      <Text color="textSecondary" align="center">
        {t('transfer.receive.instructions')}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { gap: SPACING.xs, padding: SPACING.lg },
  rings: { height: OUTER_DIAMETER, alignItems: 'center', justifyContent: 'center', marginBottom: SPACING.lg },
  ring: { position: 'absolute', borderRadius: OUTER_DIAMETER / 2, backgroundColor: colors.primary },
}));
