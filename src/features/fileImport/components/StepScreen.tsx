import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatByteCount } from '../../../i18n/formatValues';
import { Card } from '../../../ui/Card';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { IconCircle, type IconName } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { Screen, ScrollBody } from '../../../ui/Screen';
import { StepIndicator } from '../../../ui/StepIndicator';
import type { Tone } from '../../../ui/theme/colors';
import type { SourceFile } from '../services/importSteps';

type Stage = 'file' | 'columns' | 'review';

const APPEARANCE_BY_FORMAT: Record<SourceFile['format'], { icon: IconName; tone: Tone; stages: Stage[] }> = {
  abook: { icon: 'inventory-2', tone: 'indigo', stages: ['file', 'review'] },
  vcard: { icon: 'contact-page', tone: 'primary', stages: ['file', 'review'] },
  csv: { icon: 'table-chart', tone: 'success', stages: ['file', 'columns', 'review'] },
  xlsx: { icon: 'table-chart', tone: 'success', stages: ['file', 'columns', 'review'] },
};

export function StepHeader({ file, stage }: { file: SourceFile; stage: Stage }): ReactNode {
  const { t } = useTranslation();
  const { stages } = APPEARANCE_BY_FORMAT[file.format];
  return (
    <StackHeader title={t('fileImport.title')}>
      <StepIndicator
        labels={stages.map((name) => t(`fileImport.steps.${name}`))}
        currentIndex={stages.indexOf(stage)}
      />
    </StackHeader>
  );
}

export function FileCard({ file }: { file: SourceFile }): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = APPEARANCE_BY_FORMAT[file.format];
  return (
    <Card>
      <Row
        leading={<IconCircle name={icon} tone={tone} />}
        title={file.name}
        subtitle={`${t(`fileImport.formats.${file.format}`)} • ${formatByteCount(file.bytes.length)}`}
        maxLineCount={2}
      />
    </Card>
  );
}

interface StepScreenProps {
  file: SourceFile;
  stage: Stage;
  footer: ReactNode;
  children: ReactNode;
}

export function StepScreen({ file, stage, footer, children }: StepScreenProps): ReactNode {
  return (
    <Screen header={<StepHeader file={file} stage={stage} />} footer={footer}>
      <ScrollBody>
        <FileCard file={file} />
        {children}
      </ScrollBody>
    </Screen>
  );
}
