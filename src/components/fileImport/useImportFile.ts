import { useAppNavigation } from '../../navigation/navigation';
import type { IncomingFile } from '../../platform/documents';
import { stageIncomingFile } from '../../services/stageIncomingFile';
import { useServices } from '../../store/services';

/** Returns a function that starts the import flow for a file. */
export function useStartImport(): (file: IncomingFile) => Promise<void> {
  const services = useServices();
  const navigation = useAppNavigation();
  return async function startImport(file) {
    const path = await stageIncomingFile(services, file);
    navigation.navigate('FileImport', { path, fileName: file.name });
  };
}

/** Returns a function that opens the file picker and starts the import flow. */
export function useImportFile(): () => Promise<void> {
  const { documents } = useServices();
  const startImport = useStartImport();
  return async function importFile() {
    const file = await documents.pickFile();
    if (file) await startImport(file);
  };
}
