import type { Feature } from '../../navigation/feature';

export const deviceContactsFeature: Feature = {};
