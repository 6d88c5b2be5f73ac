import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CHANNELS, type Channel } from '../../../../domain/messages/template';
import { Banner } from '../../../../ui/Banner';
import { Section } from '../../../../ui/Section';
import { Text } from '../../../../ui/Text';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '../../../../ui/theme/metrics';
import { createStyleHook } from '../../../../ui/theme/theme';
import { Touchable } from '../../../../ui/Touchable';
import { ChannelIcon } from '../ChannelIcon';

interface ChannelOptionsProps {
  availableChannels: readonly Channel[];
  selectedChannel: Channel;
  onSelect: (channel: Channel) => void;
}

export function ChannelOptions({ availableChannels, selectedChannel, onSelect }: ChannelOptionsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderOption(channel: Channel): ReactNode {
    const isSelected = channel === selectedChannel;
    const isDisabled = !availableChannels.includes(channel);
    const label = t(`messages.channels.${channel}`);
    return (
      <Touchable
        key={channel}
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(channel)}
        style={[styles.option, isSelected && styles.selectedOption, isDisabled && styles.disabledOption]}
      >
        <ChannelIcon channel={channel} />
        <Text variant="label" color={isSelected ? 'primary' : 'text'} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Section title={t('messages.choice.channel')}>
      <View role="radiogroup" style={styles.options}>
        {CHANNELS.map(renderOption)}
      </View>
      {!availableChannels.includes('sms') && <Banner tone="warning" message={t('messages.choice.smsUnavailable')} />}
      {!availableChannels.includes('email') && (
        <Banner tone="warning" message={t('messages.choice.emailUnavailable')} />
      )}
    </Section>
  );
}

const useStyles = createStyleHook((colors) => ({
  options: { flexDirection: 'row', gap: SPACING.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  disabledOption: { opacity: 0.4 },
}));
