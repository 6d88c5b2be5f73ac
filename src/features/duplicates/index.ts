import type { Feature } from '../../navigation/feature';

export const duplicatesFeature: Feature = {};
