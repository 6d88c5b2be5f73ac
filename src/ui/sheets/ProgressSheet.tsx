import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { JobOptions } from '../../domain/jobs';
import { Button } from '../Button';
import { Spinner } from '../Spinner';
import { Text } from '../Text';
import type { OpenSheet } from './sheetStore';

const SHEET_DELAY_MS = 300;

interface JobStatus {
  completedCount: number;
  totalCount: number;
  isCancelling: boolean;
}

interface ProgressSheetProps {
  title: string;
  statusStore: StoreApi<JobStatus>;
  onCancel: () => void;
}

function ProgressSheet({ title, statusStore, onCancel }: ProgressSheetProps): ReactNode {
  const { t } = useTranslation();
  const { completedCount, totalCount, isCancelling } = useStore(statusStore);
  return (
    <>
      <Text role="heading" variant="sheetTitle" align="center">
        {title}
      </Text>
      <Spinner label={title} />
      <Text variant="secondary" color="textSecondary" align="center">
        {completedCount < totalCount
          ? t('common.progress', { position: completedCount, total: totalCount })
          : t('common.working')}
      </Text>
      <Button variant="secondary" label={t('common.cancel')} isDisabled={isCancelling} onPress={onCancel} />
    </>
  );
}

export async function runJobInSheet<TResult>(
  openSheet: OpenSheet,
  title: string,
  job: (options: JobOptions) => Promise<TResult>,
): Promise<TResult> {
  const jobController = new AbortController();
  const sheetController = new AbortController();
  const statusStore = createStore<JobStatus>(() => ({ completedCount: 0, totalCount: 0, isCancelling: false }));

  function cancelJob(): void {
    statusStore.setState({ isCancelling: true });
    jobController.abort();
  }

  const timer = setTimeout(() => {
    void openSheet(() => <ProgressSheet title={title} statusStore={statusStore} onCancel={cancelJob} />, {
      isDismissible: false,
      signal: sheetController.signal,
    });
  }, SHEET_DELAY_MS);
  try {
    return await job({
      signal: jobController.signal,
      onProgress: (completedCount, totalCount) => statusStore.setState({ completedCount, totalCount }),
    });
  } finally {
    clearTimeout(timer);
    sheetController.abort();
  }
}
