import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeList } from '../../../components/contactPreview/ChangeList';
import { ContactPreviewRow, ROW_DETAILS_LAYOUT } from '../../../components/contactPreview/ContactPreviewRow';
import type { Contact } from '../../../domain/contact';
import type { ContactUpdate } from '../../../domain/merge/planMerge';
import { getDisplayName } from '../../../domain/names';
import { formatDisplayName } from '../../../i18n/formatValues';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { TextButton } from '../../../ui/TextButton';

interface UpdateCardProps {
  update: ContactUpdate<Contact>;
  isKeepingBoth: boolean;
  onToggleKeepBoth: (contactId: string) => void;
}

export function UpdateCard({ update, isKeepingBoth, onToggleKeepBoth }: UpdateCardProps): ReactNode {
  const { t } = useTranslation();
  const name = formatDisplayName(getDisplayName(update.existing));
  const toggleButton = (
    <TextButton
      label={t(isKeepingBoth ? 'merge.combine' : 'merge.keepBoth')}
      accessibilityLabel={t(isKeepingBoth ? 'merge.combineFor' : 'merge.keepBothFor', { name })}
      onPress={() => onToggleKeepBoth(update.existing.id)}
    />
  );
  return (
    <Card variant="plain">
      <ContactPreviewRow contact={update.existing} action={toggleButton} />
      {isKeepingBoth ? (
        <Text variant="secondary" color="textSecondary" style={ROW_DETAILS_LAYOUT}>
          {t('merge.keptBoth')}
        </Text>
      ) : (
        <ChangeList changes={update.changes} />
      )}
    </Card>
  );
}
