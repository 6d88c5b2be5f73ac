import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChangeLine } from '../../../components/contactPreview/ChangeLine';
import { ContactPreviewRow } from '../../../components/contactPreview/ContactPreviewRow';
import type { Contact } from '../../../domain/contact';
import type { ContactUpdate } from '../../../domain/merge/planMerge';
import { getDisplayName } from '../../../domain/names';
import { formatDisplayName } from '../../../i18n/formatValues';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { TextButton } from '../../../ui/TextButton';
import { SPACING } from '../../../ui/theme/metrics';

const AVATAR_SIZE = 40;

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
      <View style={styles.changes}>
        {isKeepingBoth ? (
          <Text variant="secondary" color="textSecondary">
            {t('merge.keptBoth')}
          </Text>
        ) : (
          update.changes.map((change, index) => <ChangeLine key={index} change={change} />)
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  changes: {
    gap: SPACING.xs,
    paddingLeft: SPACING.lg + AVATAR_SIZE + SPACING.md,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
