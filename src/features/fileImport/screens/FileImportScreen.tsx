import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError } from '../../../domain/errors';
import { parseContactFile } from '../../../formats/parseContactFile';
import { describeError } from '../../../i18n/describeError';
import type { ScreenProps } from '../../../navigation/navigation';
import { useServices } from '../../../store/services';
import { Button } from '../../../ui/Button';
import { ErrorState } from '../../../ui/ErrorState';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { Screen } from '../../../ui/Screen';
import { SkeletonList } from '../../../ui/Skeleton';
import { ImportFlow } from '../components/ImportFlow';
import { RefusalScreen } from '../components/RefusalScreen';
import { getStepForFile } from '../services/importSteps';

export function FileImportScreen({ navigation, route }: ScreenProps<'FileImport'>): ReactNode {
  const { path, fileName } = route.params;
  const { t } = useTranslation();
  const { files } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['importFile', path],
    async queryFn({ signal }) {
      const bytes = await files.readBytes(path);
      const parsedFile = await parseContactFile(bytes, undefined, { signal });
      return { file: { name: fileName, format: parsedFile.format, bytes }, firstStep: getStepForFile(parsedFile) };
    },
    gcTime: 0,
    structuralSharing: false,
  });

  if (data) return <ImportFlow key={path} file={data.file} firstStep={data.firstStep} />;
  if (error instanceof AppError && error.code === 'invalidBackup') {
    return (
      <RefusalScreen icon="error-outline" title={describeError(error)} message={t('fileImport.supportedFormats')} />
    );
  }
  if (error instanceof AppError) {
    return <RefusalScreen icon="error-outline" title={t('fileImport.refusedTitle')} message={describeError(error)} />;
  }
  if (error) {
    return (
      <Screen header={<StackHeader title={t('fileImport.title')} />}>
        <ErrorState title={t('fileImport.refusedTitle')} error={error} onRetry={() => void refetch()} />
      </Screen>
    );
  }
  return (
    <Screen
      header={<StackHeader title={t('fileImport.reading')} />}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={navigation.goBack} />}
    >
      <SkeletonList />
    </Screen>
  );
}
