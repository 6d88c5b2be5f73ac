/** The keys of `TStrings` without the singular forms, which Chinese does not have. */
export type Translation<TStrings> = {
  [TKey in keyof TStrings as TKey extends `${string}_one` ? never : TKey]: TStrings[TKey] extends string
    ? string
    : Translation<TStrings[TKey]>;
};
