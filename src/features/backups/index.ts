import type { Feature } from '../../navigation/feature';
import { DailySnapshotLifecycle } from './components/DailySnapshotLifecycle';
import { BackupsScreen } from './screens/BackupsScreen';

export const backupsFeature: Feature = { tabScreens: { Backups: BackupsScreen }, Lifecycle: DailySnapshotLifecycle };
