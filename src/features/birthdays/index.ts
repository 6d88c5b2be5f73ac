import type { Feature } from '../../navigation/feature';
import { BirthdaysLifecycle } from './components/BirthdaysLifecycle';
import { BirthdaysScreen } from './screens/BirthdaysScreen';

export const birthdaysFeature: Feature = { tabScreens: { Birthdays: BirthdaysScreen }, Lifecycle: BirthdaysLifecycle };
