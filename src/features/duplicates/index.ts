import type { Feature } from '../../navigation/feature';
import { DuplicatesScreen } from './screens/DuplicatesScreen';
import { MergeDuplicatesScreen } from './screens/MergeDuplicatesScreen';
import { MergeSelectionScreen } from './screens/MergeSelectionScreen';

export const duplicatesFeature: Feature = {
  tabScreens: { Duplicates: DuplicatesScreen },
  flowScreens: { MergeDuplicates: MergeDuplicatesScreen, MergeSelection: MergeSelectionScreen },
};
