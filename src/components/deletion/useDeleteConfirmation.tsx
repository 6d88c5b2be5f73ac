import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { extractDigits, normalizePhone } from '../../domain/phone';
import { useSettings } from '../../store/settings';
import { TextField } from '../../ui/fields/TextField';
import { ConfirmButtons } from '../../ui/sheets/ConfirmButtons';
import { SheetHeading } from '../../ui/sheets/SheetHeading';
import { useSheets } from '../../ui/sheets/useSheets';
import { TYPOGRAPHY } from '../../ui/theme/typography';

/** With delete protection on, deleting more contacts than this requires typing their count. */
const MAX_UNTYPED_CONTACT_COUNT = 10;

interface DeletionRequest {
  title: string;
  message: string;
  contactCount: number;
}

function TypedConfirmationSheet({
  title,
  message,
  contactCount,
  onClose,
}: DeletionRequest & { onClose: (isConfirmed?: boolean) => void }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const expectedText = String(contactCount);
  return (
    <>
      <SheetHeading
        icon="delete"
        tone="danger"
        title={title}
        message={`${message}\n${t('deletion.typeCount', { text: expectedText })}`}
      />
      <TextField
        autoFocus
        label={t('deletion.countLabel')}
        placeholder=""
        keyboardType="number-pad"
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      <ConfirmButtons
        variant="danger"
        label={t('common.delete')}
        isDisabled={extractDigits(normalizePhone(text)) !== expectedText}
        onPress={() => onClose(true)}
        onCancel={onClose}
      />
    </>
  );
}

/** Returns a function that asks before a deletion, in the way that the delete protection setting requires. */
export function useDeleteConfirmation(): (request: DeletionRequest) => Promise<boolean> {
  const { t } = useTranslation();
  const { deleteProtection } = useSettings();
  const { askConfirmation, openSheet } = useSheets();
  return async function confirmDeletion(request) {
    const { title, message, contactCount } = request;
    if (deleteProtection && contactCount > MAX_UNTYPED_CONTACT_COUNT) {
      return (await openSheet<boolean>((close) => <TypedConfirmationSheet {...request} onClose={close} />)) ?? false;
    }
    return askConfirmation({ title, message, icon: 'delete', tone: 'danger', confirmLabel: t('common.delete') });
  };
}

const styles = StyleSheet.create({
  input: { minHeight: 56, textAlign: 'center', fontFamily: TYPOGRAPHY.title.fontFamily, fontSize: 24 },
});
