import type { Feature } from '../../navigation/feature';
import { TrashLifecycle } from './components/TrashLifecycle';
import { TrashScreen } from './screens/TrashScreen';

export const trashFeature: Feature = { tabScreens: { Trash: TrashScreen }, Lifecycle: TrashLifecycle };
