import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../Button';
import { Columns } from '../Columns';

interface ConfirmButtonsProps extends ButtonProps {
  cancelLabel?: string;
  onCancel: () => void;
}

/** Cancel beside the main button, for a sheet or a screen's footer. */
export function ConfirmButtons({ cancelLabel, onCancel, ...confirmProps }: ConfirmButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Columns>
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
      <Button {...confirmProps} />
    </Columns>
  );
}
