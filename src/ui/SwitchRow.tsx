import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { getRowLabel, ROW_LAYOUT, RowContent, type RowContentProps } from './RowContent';
import { useColors } from './theme/theme';

interface ToggleProps {
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, isDisabled, onChange }: ToggleProps): ReactNode {
  const colors = useColors();
  return (
    <Switch
      accessible
      accessibilityLabel={label}
      value={isOn}
      disabled={isDisabled}
      onValueChange={onChange}
      trackColor={{ true: colors.switchTrack, false: colors.iconMuted }}
      thumbColor={colors.switchThumb}
    />
  );
}

export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...contentProps
}: RowContentProps & Omit<ToggleProps, 'label'>): ReactNode {
  return (
    <View style={ROW_LAYOUT}>
      <RowContent {...contentProps} />
      <View>
        <Toggle label={getRowLabel(contentProps)} isOn={isOn} isDisabled={isDisabled} onChange={onChange} />
      </View>
    </View>
  );
}
