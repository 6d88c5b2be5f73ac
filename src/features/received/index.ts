import type { Feature } from '../../navigation/feature';

export const receivedFeature: Feature = {};
