import type { Feature } from '../../navigation/feature';
import { FileImportLifecycle } from './components/FileImportLifecycle';
import { FileImportScreen } from './screens/FileImportScreen';

export const fileImportFeature: Feature = {
  flowScreens: { FileImport: FileImportScreen },
  Lifecycle: FileImportLifecycle,
};
