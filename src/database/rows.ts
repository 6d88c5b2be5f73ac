/** `TEntity` as SQLite returns it: each boolean is 0 or 1. */
export type SqlRow<TEntity> = { [TKey in keyof TEntity]: TEntity[TKey] extends boolean ? number : TEntity[TKey] };

/** The right-hand side of `IN` for a list of any length, bound as one JSON array. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';
