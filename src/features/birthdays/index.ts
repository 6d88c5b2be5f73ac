import type { Feature } from '../../navigation/feature';

export const birthdaysFeature: Feature = {};
