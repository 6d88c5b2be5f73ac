import { parseFilterTerms } from '../domain/listKeys';
import type { SqlFragment } from './queries';

/** Returns the condition under which a row of `contacts` matches `filterText`. Blank text matches every row. */
export function buildQuickFilterCondition(filterText: string): SqlFragment {
  const terms = parseFilterTerms(filterText);
  const termConditions = terms.map((spellings) => `(${spellings.map(() => 'instr(search_key, ?)').join(' OR ')})`);
  return { sql: termConditions.join(' AND ') || 'true', parameters: terms.flat() };
}
