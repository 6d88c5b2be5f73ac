import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { getRowLabel, ROW_LAYOUT, RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return isChecked ? (
    <Icon name="check-circle" color="accent" />
  ) : (
    <Icon name="radio-button-unchecked" color="iconMuted" />
  );
}

interface ChoiceRowProps extends RowContentProps {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  /** Give the reason in `subtitle`. */
  isDisabled?: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, isChecked, isDisabled, onPress, ...contentProps }: ChoiceRowProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={getRowLabel(contentProps)}
      aria-checked={isChecked}
      disabled={isDisabled}
      feedback="highlight"
      onPress={() => onPress()}
      style={ROW_LAYOUT}
    >
      {isDisabled ? <Icon name="block" color="iconMuted" /> : <CheckMark isChecked={isChecked} />}
      <RowContent {...contentProps} titleColor={isDisabled ? 'textSecondary' : contentProps.titleColor} />
    </Touchable>
  );
}
