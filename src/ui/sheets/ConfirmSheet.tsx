import type { ReactNode } from 'react';
import { ConfirmButtons } from './ConfirmButtons';
import { SheetHeading, type SheetHeadingProps } from './SheetHeading';

export interface Confirmation extends SheetHeadingProps {
  confirmLabel: string;
  cancelLabel?: string;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onClose,
  ...heading
}: Confirmation & { onClose: (isConfirmed?: boolean) => void }): ReactNode {
  return (
    <>
      <SheetHeading {...heading} />
      <ConfirmButtons
        label={confirmLabel}
        variant={heading.tone === 'danger' ? 'danger' : 'primary'}
        onPress={() => onClose(true)}
        cancelLabel={cancelLabel}
        onCancel={onClose}
      />
    </>
  );
}
