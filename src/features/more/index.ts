import type { Feature } from '../../navigation/feature';

export const moreFeature: Feature = {};
