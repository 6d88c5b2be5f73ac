import type { Feature } from '../../navigation/feature';
import { MergeScreen } from './screens/MergeScreen';

export const mergeFeature: Feature = { flowScreens: { Merge: MergeScreen } };
