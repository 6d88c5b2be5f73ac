import type { Feature } from '../../navigation/feature';
import { DeviceSyncLifecycle } from './components/DeviceSyncLifecycle';
import { DeviceWriteScreen } from './screens/DeviceWriteScreen';

export const deviceContactsFeature: Feature = {
  flowScreens: { DeviceWrite: DeviceWriteScreen },
  Lifecycle: DeviceSyncLifecycle,
};
