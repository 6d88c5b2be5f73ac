import type { Feature } from '../../navigation/feature';
import { TransferLifecycle } from './components/TransferLifecycle';
import { SendContactsScreen } from './screens/SendContactsScreen';
import { SendingScreen } from './screens/SendingScreen';
import { TransferScreen } from './screens/TransferScreen';

export const transferFeature: Feature = {
  tabScreens: { Transfer: TransferScreen },
  flowScreens: { SendContacts: SendContactsScreen, Sending: SendingScreen },
  Lifecycle: TransferLifecycle,
};
