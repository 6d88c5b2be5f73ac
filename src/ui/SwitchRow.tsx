import { useEffect, useState, type ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { getRowLabel, ROW_LAYOUT, RowContent, useHasRoomForLeading, type RowContentProps } from './RowContent';
import { useColors } from './theme/theme';

const PENDING_VALUE_TIMEOUT_MS = 1500;

interface ToggleProps {
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** Shows the requested value while it is being saved. `Switch` alone reverts until `isOn` changes. */
export function Toggle({ label, isOn, isDisabled, onChange }: ToggleProps): ReactNode {
  const colors = useColors();
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  const shownValue = pendingValue ?? isOn;
  if (pendingValue === isOn) setPendingValue(null);

  useEffect(() => {
    if (pendingValue === null) return undefined;
    const timer = setTimeout(() => setPendingValue(null), PENDING_VALUE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [pendingValue]);

  function handleValueChange(value: boolean): void {
    setPendingValue(value);
    onChange(value);
  }

  return (
    <Switch
      accessible
      accessibilityLabel={label}
      accessibilityState={{ checked: shownValue }}
      value={shownValue}
      disabled={isDisabled}
      onValueChange={handleValueChange}
      trackColor={{ true: colors.switchTrack, false: colors.iconMuted }}
      thumbColor={colors.switchThumb}
    />
  );
}

export function SwitchRow({
  leading,
  isOn,
  isDisabled,
  onChange,
  ...contentProps
}: RowContentProps & Omit<ToggleProps, 'label'>): ReactNode {
  const hasRoomForLeading = useHasRoomForLeading();
  return (
    <View style={ROW_LAYOUT}>
      <RowContent {...contentProps} leading={hasRoomForLeading && leading} />
      <View>
        <Toggle label={getRowLabel(contentProps)} isOn={isOn} isDisabled={isDisabled} onChange={onChange} />
      </View>
    </View>
  );
}
