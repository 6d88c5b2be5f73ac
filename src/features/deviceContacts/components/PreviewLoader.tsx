import { useQuery } from '@tanstack/react-query';
import { useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countPlanSteps } from '../../../domain/deviceSync/planDeviceWrite';
import { useAppNavigation } from '../../../navigation/navigation';
import { useBook } from '../../../store/books';
import { useContactAccess } from '../../../store/deviceContacts';
import { useServices } from '../../../store/services';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { ErrorState } from '../../../ui/ErrorState';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { SkeletonList } from '../../../ui/Skeleton';
import type { DeviceWriteRequest } from '../services/applyDeviceWrite';
import { previewDeviceWrite } from '../services/previewDeviceWrite';
import { AccessRequiredState } from './AccessRequiredState';
import { WritePreview } from './WritePreview';

interface PreviewLoaderProps {
  bookId: string;
  onWrite: (request: DeviceWriteRequest) => Promise<void>;
}

/** Shows the preview of a write, or the reason why there is none. */
export function PreviewLoader({ bookId, onWrite }: PreviewLoaderProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const book = useBook(bookId).data;
  const accessQuery = useContactAccess();
  const instanceId = useId();
  const [attemptNumber, setAttemptNumber] = useState(1);
  const previewQuery = useQuery({
    // A preview describes the device at one moment, so it is never served from the cache.
    queryKey: ['deviceWritePreview', bookId, accessQuery.data, instanceId, attemptNumber],
    queryFn: ({ signal }) => previewDeviceWrite(services, bookId, signal),
    enabled: accessQuery.data === 'full',
    gcTime: 0,
    structuralSharing: false,
  });
  const preview = previewQuery.data;
  const name = book?.name ?? '';
  const title = t(book?.isLocal ? 'deviceContacts.preview.changesTitle' : 'books.setAsLocal');
  const header = <StackHeader title={title} />;

  function reloadPreview(): void {
    setAttemptNumber(attemptNumber + 1);
  }

  function renderPreviewState(): ReactNode {
    if (previewQuery.isError) {
      return (
        <ErrorState
          title={t('deviceContacts.preview.failedTitle')}
          error={previewQuery.error}
          onRetry={reloadPreview}
        />
      );
    }
    if (!preview) return <SkeletonList />;
    return (
      <EmptyState
        picture="mobile-friendly"
        tone="success"
        title={t('deviceContacts.preview.upToDateTitle')}
        message={t('deviceContacts.preview.upToDateMessage', { name })}
      >
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </EmptyState>
    );
  }

  if (preview && (!preview.book.isLocal || countPlanSteps(preview.planByPolicy.replace) > 0)) {
    return <WritePreview header={header} preview={preview} onWrite={onWrite} onStale={reloadPreview} />;
  }
  return (
    <Screen header={header}>
      <QueryView query={accessQuery}>
        {(access) =>
          access === 'full' ? renderPreviewState() : <AccessRequiredState access={access} bookName={name} />
        }
      </QueryView>
    </Screen>
  );
}
