import type { PageSetup } from '../../../platform/printer';

export const PRINT_LAYOUTS = ['list', 'cards'] as const;
type PrintLayout = (typeof PRINT_LAYOUTS)[number];

/** `company` includes the job title and the department. `otherFields` stands for the remaining list fields. */
export const PRINT_FIELDS = [
  'phones',
  'emails',
  'company',
  'addresses',
  'photoHash',
  'birthday',
  'groups',
  'otherFields',
  'notes',
] as const;
export type PrintField = (typeof PRINT_FIELDS)[number];

export const PAPER_SIZES = ['a4', 'letter'] as const;
type PaperSize = (typeof PAPER_SIZES)[number];

export const PAGE_BY_PAPER_SIZE: Record<PaperSize, PageSetup> = {
  a4: { width: 595, height: 842, margin: 40 },
  letter: { width: 612, height: 792, margin: 40 },
};

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export interface PrintOptions {
  layout: PrintLayout;
  fields: readonly PrintField[];
  paperSize: PaperSize;
}

/** A directory is handed out, so private fields such as notes and birthdays start off. */
export function getDefaultPrintOptions(regionCode: string | null): PrintOptions {
  return {
    layout: 'list',
    fields: ['phones', 'emails', 'company'],
    paperSize: regionCode && LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4',
  };
}
