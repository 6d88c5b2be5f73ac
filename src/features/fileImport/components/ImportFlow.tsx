import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobOptions } from '../../../domain/jobs';
import { parseContactFile } from '../../../formats/parseContactFile';
import { useSheets } from '../../../ui/sheets/useSheets';
import { useAction } from '../../../ui/useAction';
import { useStepHistory } from '../hooks/useStepHistory';
import { getStepForFile, readStepAfterColumns, type ImportStep, type SourceFile } from '../services/importSteps';
import { ColumnsStep } from './ColumnsStep';
import { DateOrderStep } from './DateOrderStep';
import { EncodingStep } from './EncodingStep';
import { RefusalScreen } from './RefusalScreen';
import { ReviewStep } from './ReviewStep';

export function ImportFlow({ file, firstStep }: { file: SourceFile; firstStep: ImportStep }): ReactNode {
  const { t } = useTranslation();
  const { runWithProgress } = useSheets();
  const { step, replaceStep, pushStep } = useStepHistory(firstStep);
  const { run: advanceStep } = useAction(async (readNextStep: (options: JobOptions) => Promise<ImportStep>) => {
    pushStep(await runWithProgress(t('fileImport.reading'), readNextStep));
  });

  switch (step.name) {
    case 'encoding':
      return (
        <EncodingStep
          file={file}
          encoding={step.encoding}
          onChange={(encoding) => replaceStep({ ...step, encoding })}
          onContinue={(encoding) =>
            advanceStep((options) => parseContactFile(file.bytes, encoding, options).then(getStepForFile))
          }
        />
      );
    case 'columns':
      return (
        <ColumnsStep
          file={file}
          tables={step.tables}
          onChange={(tables) => replaceStep({ ...step, tables })}
          onContinue={() => advanceStep((options) => readStepAfterColumns(step.tables, undefined, options))}
        />
      );
    case 'dateOrder':
      return (
        <DateOrderStep
          file={file}
          ambiguousDate={step.ambiguousDate}
          onContinue={(dateOrder) => advanceStep((options) => readStepAfterColumns(step.tables, dateOrder, options))}
        />
      );
    case 'review':
      return <ReviewStep file={file} result={step.result} />;
    case 'empty':
      return (
        <RefusalScreen icon="person-off" title={t('fileImport.empty.title')} message={t('fileImport.empty.message')} />
      );
  }
}
