import type { ContactScope } from '../../domain/book';
import { writeExportFiles } from '../../services/exportContacts';
import { useServices } from '../../store/services';
import { useFileExport } from './useFileExport';

/** Returns a function that asks for a format and a destination, and exports the contacts of `scope`. */
export function useExportContacts(): (
  scope: ContactScope,
  options?: { includePhotos: boolean; includeNotes: boolean },
) => Promise<void> {
  const services = useServices();
  const exportFiles = useFileExport();
  return function exportContacts(scope, options) {
    return exportFiles(scope.kind === 'book' ? 'abook' : 'vcf', (format, jobOptions) =>
      writeExportFiles(services, scope, format, { ...options, ...jobOptions }),
    );
  };
}
