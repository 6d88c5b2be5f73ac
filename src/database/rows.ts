/** `TEntity` as SQLite returns it: each boolean is 0 or 1. */
export type SqlRow<TEntity> = { [TKey in keyof TEntity]: TEntity[TKey] extends boolean ? number : TEntity[TKey] };

/** The right-hand side of `IN` for a list of any length, bound as one JSON array. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** Selects the contacts whose ids are bound as one JSON array, in the order of that array. */
export const FROM_REQUESTED_CONTACTS = `FROM json_each(?) AS requested
  CROSS JOIN contacts ON contacts.id = requested.value ORDER BY requested.key`;

/** Like `json_each(?)`, but each `value` is parsed once, which halves the time to extract many columns from it. */
export const JSONB_ROWS = `(WITH elements AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
  SELECT value FROM elements)`;

/** Returns the SQL expression that turns `column`, which holds 0 or 1, into a JSON boolean. */
export function toJsonBoolean(column: string): string {
  return `json(iif(${column}, 'true', 'false'))`;
}
