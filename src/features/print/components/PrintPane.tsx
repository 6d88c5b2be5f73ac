import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useServices } from '../../../store/services';
import { Button } from '../../../ui/Button';
import { Columns } from '../../../ui/Columns';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { READABLE_COLUMN, SPACING } from '../../../ui/theme/metrics';
import { useAction } from '../../../ui/useAction';
import { useDirectoryDocument } from '../hooks/useDirectoryDocument';
import { shareDirectoryPdf, type DirectoryDocument } from '../services/directoryDocument';
import type { PrintOptions } from '../services/printOptions';
import type { PrintSource } from '../services/printSource';
import { PagePreview } from './PagePreview';
import { SourceCard } from './SourceCard';

function PrintButtons({ document }: { document: DirectoryDocument | undefined }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const sharePdf = useAction(async () => document && shareDirectoryPdf(services, document));
  const printDocument = useAction(async () => document && services.printer.printDocument(document));
  return (
    <Columns>
      <Button
        variant="secondary"
        label={t('print.sharePdf')}
        isDisabled={!document || printDocument.isRunning}
        isBusy={sharePdf.isRunning}
        onPress={sharePdf.run}
      />
      <Button
        icon="print"
        label={t('print.action')}
        isDisabled={!document || sharePdf.isRunning}
        isBusy={printDocument.isRunning}
        onPress={printDocument.run}
      />
    </Columns>
  );
}

interface PrintPaneProps {
  header: ReactNode;
  source: PrintSource;
  options: PrintOptions;
  onChangeScope: () => void;
}

export function PrintPane({ header, source, options, onChangeScope }: PrintPaneProps): ReactNode {
  const { t } = useTranslation();
  const [chosenPartIndex, setChosenPartIndex] = useState(0);
  const partIndex = chosenPartIndex < source.parts.length ? chosenPartIndex : 0;
  const documentState = useDirectoryDocument(source, partIndex, options);
  const hasContacts = source.contactCount > 0;
  return (
    <Screen header={header} footer={hasContacts && <PrintButtons document={documentState.documentQuery.data} />}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <SourceCard
          source={source}
          partIndex={partIndex}
          onChangePart={setChosenPartIndex}
          onChangeScope={onChangeScope}
        />
        {hasContacts ? (
          <PagePreview {...documentState} />
        ) : (
          <EmptyState
            picture="print"
            title={t('print.empty.title')}
            message={t('print.empty.message', { name: source.title })}
          >
            <Button label={t('print.empty.action')} onPress={onChangeScope} />
          </EmptyState>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...READABLE_COLUMN, flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
});
