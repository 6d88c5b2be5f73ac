import type { Feature } from '../../navigation/feature';
import { AdvancedSearchScreen } from './screens/AdvancedSearchScreen';

export const searchFeature: Feature = { tabScreens: { AdvancedSearch: AdvancedSearchScreen } };
