import { findStandardLabel, STANDARD_LABELS } from './labels';

/** Labels that Apple and Google translate when they are written as `_$!<Spouse>!$_`. */
const APPLE_LABELS = new Set<string>(['home', 'work', 'school', 'anniversary', ...STANDARD_LABELS.relations]);
const APPLE_LABEL_PATTERN = /^_\$!<(.*)>!\$_$/;

export function serializeAppleLabel(label: string): string {
  if (label === 'homepage') return '_$!<HomePage>!$_';
  return APPLE_LABELS.has(label) ? `_$!<${label.charAt(0).toUpperCase()}${label.slice(1)}>!$_` : label;
}

export function parseAppleLabel(text: string): string {
  const label = APPLE_LABEL_PATTERN.exec(text)?.[1] ?? text;
  return findStandardLabel(label) ?? label;
}
