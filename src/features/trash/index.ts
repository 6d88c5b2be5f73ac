import type { Feature } from '../../navigation/feature';

export const trashFeature: Feature = {};
