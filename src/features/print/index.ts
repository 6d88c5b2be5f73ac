import type { Feature } from '../../navigation/feature';
import { PrintScreen } from './screens/PrintScreen';

export const printFeature: Feature = { flowScreens: { Print: PrintScreen } };
