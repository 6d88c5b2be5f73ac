import { findStandardLabel } from '../../domain/labels';

const TYPE_BY_LABEL = new Map([
  ['mobile', 'CELL'],
  ['home', 'HOME'],
  ['work', 'WORK'],
  ['main', 'MAIN'],
  ['faxHome', 'HOME,FAX'],
  ['faxWork', 'WORK,FAX'],
  ['otherFax', 'FAX'],
  ['pager', 'PAGER'],
  ['other', 'OTHER'],
]);

/** TYPE values that describe a medium or a preference, and not what the entry is for. */
const NON_LABEL_TYPE_PATTERN = /^(?:pref|voice|internet|x400|text|msg|video|postal|parcel|dom|intl|)$/i;

/** Returns the TYPE value that stands for `label`, or undefined when the label needs an X-ABLabel. */
export function findTypeForLabel(label: string): string | undefined {
  return TYPE_BY_LABEL.get(label);
}

export function getLabelForTypes(types: readonly string[]): string {
  const labels = types.filter((type) => !NON_LABEL_TYPE_PATTERN.test(type)).map((type) => type.replace(/^x-/i, ''));
  const lowerCaseLabels = labels.map((label) => label.toLowerCase());
  if (lowerCaseLabels.includes('fax')) {
    if (lowerCaseLabels.includes('home')) return 'faxHome';
    return lowerCaseLabels.includes('work') ? 'faxWork' : 'otherFax';
  }
  if (lowerCaseLabels.includes('cell') || lowerCaseLabels.includes('iphone')) return 'mobile';
  if (lowerCaseLabels.includes('pager')) return 'pager';
  return labels.map(findStandardLabel).find(Boolean) ?? labels[0] ?? '';
}
