/** Labels that are stored as tokens and translated for display. The first of each list is the editor's default. */
export const STANDARD_LABELS = {
  phones: ['mobile', 'home', 'work', 'main', 'faxHome', 'faxWork', 'otherFax', 'pager', 'other'],
  emails: ['home', 'work', 'school', 'other'],
  urls: ['homepage', 'home', 'work', 'other'],
  dates: ['anniversary', 'other'],
  relations: ['spouse', 'partner', 'child', 'parent', 'mother', 'father', 'friend', 'assistant', 'manager', 'other'],
  messengers: ['wechat', 'qq', 'whatsapp', 'telegram', 'signal', 'skype', 'other'],
  customFields: [],
  addresses: ['home', 'work', 'other'],
} as const;

export type StandardLabel = (typeof STANDARD_LABELS)[keyof typeof STANDARD_LABELS][number];

/** The labels of numbers that cannot receive an SMS. */
export const NON_SMS_LABELS = ['faxHome', 'faxWork', 'otherFax', 'pager'];

const STANDARD_LABEL_BY_LOWER_CASE = new Map<string, StandardLabel>(
  Object.values(STANDARD_LABELS)
    .flat()
    .map((label) => [label.toLowerCase(), label]),
);

/** Returns the standard token that `label` spells in any letter case, or undefined for a custom label. */
export function findStandardLabel(label: string): StandardLabel | undefined {
  return STANDARD_LABEL_BY_LOWER_CASE.get(label.toLowerCase());
}
