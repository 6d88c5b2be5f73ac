import type { Feature } from '../../navigation/feature';

export const backupsFeature: Feature = {};
