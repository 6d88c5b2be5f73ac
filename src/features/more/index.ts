import type { Feature } from '../../navigation/feature';
import { MoreScreen } from './screens/MoreScreen';

export const moreFeature: Feature = { tabScreens: { More: MoreScreen } };
