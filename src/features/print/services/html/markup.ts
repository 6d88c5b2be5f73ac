/** HTML in which every value is already escaped. */
export interface Markup {
  source: string;
}

type MarkupValue = string | Markup | Markup[];

const ENTITY_BY_CHARACTER: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function getSource(value: MarkupValue): string {
  if (typeof value === 'string') return value.replace(/[&<>"']/g, (match) => ENTITY_BY_CHARACTER[match] ?? match);
  return Array.isArray(value) ? value.map(getSource).join('') : value.source;
}

/** A template tag that escapes every interpolated string, so that no caller can forget to. */
export function buildMarkup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { source: literals.map((literal, index) => literal + getSource(values[index] ?? '')).join('') };
}
