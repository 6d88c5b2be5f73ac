import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '../../../ui/theme/metrics';
import { createStyleHook } from '../../../ui/theme/theme';

/** The six-digit code that the two users compare. */
export function CodePanel({ code, caption }: { code: string; caption: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <Text variant="secondary" color="textSecondary" align="center">
        {caption}
      </Text>
      <Text
        variant="display"
        align="center"
        aria-label={t('transfer.code.label', { digits: Array.from(code).join(' ') })}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.code}
      >
        {`${code.slice(0, 3)} ${code.slice(3)}`}
      </Text>
      <View style={styles.encryption}>
        <Icon name="lock" size={16} color="success" />
        <Text variant="badge" color="success">
          {t('transfer.code.encrypted')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: { gap: 2, padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colors.fill },
  code: { letterSpacing: 3, fontVariant: ['tabular-nums'] },
  encryption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
}));
