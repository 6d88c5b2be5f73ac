import type { Feature } from '../../navigation/feature';
import { ReceivedPackageScreen } from './screens/ReceivedPackageScreen';
import { ReceivedScreen } from './screens/ReceivedScreen';

export const receivedFeature: Feature = {
  tabScreens: { Received: ReceivedScreen },
  flowScreens: { ReceivedPackage: ReceivedPackageScreen },
};
