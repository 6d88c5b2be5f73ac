import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportFile } from '../../../components/fileImport/useImportFile';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { StackHeader } from '../../../ui/headers/StackHeader';
import type { IconName } from '../../../ui/Icon';
import { Screen } from '../../../ui/Screen';
import { useAction } from '../../../ui/useAction';

/** Says why a file gives nothing to import, and offers to pick another. */
export function RefusalScreen({ icon, title, message }: { icon: IconName; title: string; message: string }): ReactNode {
  const { t } = useTranslation();
  const importFile = useAction(useImportFile());
  return (
    <Screen header={<StackHeader title={t('fileImport.title')} />}>
      <EmptyState picture={icon} tone="warning" title={title} message={message}>
        <Button icon="file-open" label={t('fileImport.chooseAnother')} onPress={importFile.run} />
      </EmptyState>
    </Screen>
  );
}
