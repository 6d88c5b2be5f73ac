import type { ReactNode } from 'react';
import type { ContactData } from '../../domain/contact';
import { summarizeContact } from '../../domain/names';
import { formatDisplayName, formatPhone } from '../../i18n/formatValues';
import { Row, type RowProps } from '../../ui/Row';
import { useSheets } from '../../ui/sheets/useSheets';
import { SPACING } from '../../ui/theme/metrics';
import { useAction } from '../../ui/useAction';
import { ContactAvatar } from '../ContactAvatar';
import { ContactPreviewSheet } from './ContactPreviewSheet';

const AVATAR_SIZE = 40;

/** Aligns content below a `ContactPreviewRow` with the row's text. */
export const ROW_DETAILS_LAYOUT = {
  gap: SPACING.xs,
  paddingLeft: SPACING.lg + AVATAR_SIZE + SPACING.md,
  paddingRight: SPACING.lg,
  paddingBottom: SPACING.md,
};

interface ContactPreviewRowProps extends Pick<RowProps, 'trailing' | 'action' | 'accessibilityLabel'> {
  contact: ContactData;
}

/** A row for a normalized contact, which need not be stored. A tap shows its fields. */
export function ContactPreviewRow({ contact, ...rowProps }: ContactPreviewRowProps): ReactNode {
  const { openSheet } = useSheets();
  const summary = summarizeContact({ ...contact, id: '' });
  const showFields = useAction(() => openSheet(() => <ContactPreviewSheet contact={contact} summary={summary} />));
  return (
    <Row
      leading={<ContactAvatar contact={summary} size={AVATAR_SIZE} />}
      title={formatDisplayName(summary.displayName)}
      subtitle={formatPhone(summary.subtitle)}
      maxLineCount={1}
      onPress={showFields.run}
      {...rowProps}
    />
  );
}
