import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDismissalIds } from '../../../../store/duplicates';
import { useServices } from '../../../../store/services';
import { Text } from '../../../../ui/Text';
import { TextButton } from '../../../../ui/TextButton';
import { useToasts } from '../../../../ui/toasts/ToastProvider';
import { useAction } from '../../../../ui/useAction';
import { clearDismissals, saveDismissals } from '../../services/dismissals';

/** Says how many clusters are hidden as "Not duplicates", and offers to show them again. */
export function DismissalNote({ bookId }: { bookId: string }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { showToast } = useToasts();
  const dismissalCount = useDismissalIds(bookId).data?.length ?? 0;
  const clearAll = useAction(async () => {
    const rows = await clearDismissals(services, bookId);
    showToast(t('duplicates.dismissal.cleared'), { undo: () => saveDismissals(services, rows) });
  });

  if (dismissalCount === 0) return null;
  return (
    <View>
      <Text variant="secondary" color="textSecondary" align="center">
        {t('duplicates.dismissal.count', { count: dismissalCount })}
      </Text>
      <TextButton label={t('duplicates.dismissal.clear')} onPress={clearAll.run} />
    </View>
  );
}
