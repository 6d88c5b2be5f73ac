import type { Feature } from '../../navigation/feature';

export const mergeFeature: Feature = {};
