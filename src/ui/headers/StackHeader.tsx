import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../theme/metrics';
import { HeaderFrame } from './HeaderFrame';

const MIN_SIDE_WIDTH = 56;

interface StackHeaderProps {
  title?: string;
  leading?: 'back' | 'close' | 'none';
  /** Replaces the default, which goes back. */
  onLeadingPress?: () => void;
  actions?: ReactNode;
  children?: ReactNode;
}

export function StackHeader({
  title,
  leading = 'back',
  onLeadingPress,
  actions,
  children,
}: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [actionsWidth, setActionsWidth] = useState(0);
  const titleBar = (
    <View style={styles.titleBar}>
      {/* As wide as the actions, which centers the title. It gives that room back to a long title. */}
      <View style={[styles.leading, { maxWidth: Math.max(MIN_SIDE_WIDTH, actionsWidth) }]}>
        {leading !== 'none' && (
          <IconButton
            icon={leading === 'back' ? 'arrow-back' : 'close'}
            label={t(`common.${leading}`)}
            color="accent"
            onPress={onLeadingPress ?? navigation.goBack}
          />
        )}
      </View>
      <View style={styles.title}>
        {title ? (
          <Text
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)} style={styles.actions}>
        {actions}
      </View>
    </View>
  );
  return <HeaderFrame titleBar={titleBar}>{children}</HeaderFrame>;
}

const styles = StyleSheet.create({
  titleBar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  leading: { flexBasis: MIN_SIDE_WIDTH, flexGrow: 1000, paddingLeft: 6 },
  title: { flexGrow: 1, flexShrink: 1 },
  actions: {
    minWidth: MIN_SIDE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: SPACING.md,
  },
});
