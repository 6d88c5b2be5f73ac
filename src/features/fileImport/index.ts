import type { Feature } from '../../navigation/feature';
import { FileImportLifecycle } from './components/FileImportLifecycle';
import { FileImportScreen } from './screens/FileImportScreen';
import { ImportWarningsScreen } from './screens/ImportWarningsScreen';

export const fileImportFeature: Feature = {
  flowScreens: { FileImport: FileImportScreen, ImportWarnings: ImportWarningsScreen },
  Lifecycle: FileImportLifecycle,
};
