import type { ReactNode } from 'react';
import { ChoiceRow } from '../ChoiceRow';
import { IconCircle, type IconName } from '../Icon';
import { Row } from '../Row';
import type { Tone } from '../theme/colors';
import { SheetHeading, SheetRows, type SheetHeadingProps } from './SheetHeading';

export interface OptionAppearance {
  label: string;
  /** For a disabled option, the reason. */
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  isDisabled?: boolean;
}

export interface SheetOption<TValue> extends OptionAppearance {
  value: TValue;
}

export interface OptionList<TValue> extends SheetHeadingProps {
  options: readonly SheetOption<TValue>[];
  /** Shows the options as radio buttons. */
  selectedValue?: TValue;
}

export function OptionSheet<TValue>({
  options,
  selectedValue,
  onClose,
  ...heading
}: OptionList<TValue> & { onClose: (value: TValue) => void }): ReactNode {
  function renderOption(
    { value, label, description, icon, tone, leading, isDisabled }: SheetOption<TValue>,
    index: number,
  ): ReactNode {
    const rowProps = {
      title: label,
      subtitle: description,
      titleColor: tone === 'danger' ? tone : undefined,
      leading: leading ?? (icon && <IconCircle name={icon} tone={tone} />),
      isDisabled,
      onPress: (): void => onClose(value),
    };
    if (selectedValue === undefined) return <Row key={index} {...rowProps} />;
    return <ChoiceRow key={index} role="radio" isChecked={value === selectedValue} {...rowProps} />;
  }

  return (
    <>
      <SheetHeading {...heading} />
      <SheetRows>{options.map(renderOption)}</SheetRows>
    </>
  );
}
