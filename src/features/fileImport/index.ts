import type { Feature } from '../../navigation/feature';

export const fileImportFeature: Feature = {};
