import type { Feature } from '../../navigation/feature';

export const printFeature: Feature = {};
