import type { Feature } from '../../navigation/feature';

export const messagesFeature: Feature = {};
