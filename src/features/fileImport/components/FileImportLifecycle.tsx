import { useEffect, type ReactNode } from 'react';
import { useStartImport } from '../../../components/fileImport/useImportFile';
import { useServices } from '../../../store/services';
import { useAction } from '../../../ui/useAction';

/** Starts the import flow for each file that another app opens with this one. */
export function FileImportLifecycle(): ReactNode {
  const { documents } = useServices();
  const { run: startImport } = useAction(useStartImport());
  useEffect(() => documents.onFileOpened(startImport), [documents, startImport]);
  return null;
}
