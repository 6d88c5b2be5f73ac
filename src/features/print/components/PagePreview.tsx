import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../../store/services';
import { ErrorState } from '../../../ui/ErrorState';
import { Spinner } from '../../../ui/Spinner';
import { Text } from '../../../ui/Text';
import { CARD_SHADOW, SPACING } from '../../../ui/theme/metrics';
import { createStyleHook } from '../../../ui/theme/theme';
import type { DirectoryDocumentState } from '../hooks/useDirectoryDocument';

const MIN_PAGE_HEIGHT = 160;

export function PagePreview({ documentQuery, photoProgress }: DirectoryDocumentState): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { HtmlPreview } = useServices().views;

  if (documentQuery.isError) {
    return <ErrorState error={documentQuery.error} onRetry={() => void documentQuery.refetch()} />;
  }
  return (
    <View style={styles.page}>
      {documentQuery.data ? (
        <HtmlPreview html={documentQuery.data.html} accessibilityLabel={t('print.preview')} />
      ) : (
        <View style={styles.status}>
          <Spinner label={t('print.preparing')} />
          <Text variant="secondary" color="textSecondary" align="center">
            {photoProgress ? t('print.preparingPhotos', photoProgress) : t('print.preparing')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  page: {
    flex: 1,
    minHeight: MIN_PAGE_HEIGHT,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  status: { flex: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.lg },
}));
