/** Any text that has each `{{placeholder}}` of the sentence. */
type WithPlaceholdersOf<Sentence> = Sentence extends `${string}{{${infer Name}}}${infer Rest}`
  ? `${string}{{${Name}}}${string}` & WithPlaceholdersOf<Rest>
  : string;

/** Has every key of the English, and in each sentence every placeholder. */
export type Translation<English> = string extends English
  ? { error: 'Declare the English "as const", so that its placeholders can be checked.' }
  : English extends string
    ? WithPlaceholdersOf<English>
    : { [Key in keyof English]: Translation<English[Key]> };

/** The keys alone. Given the sentences too, i18next's types would refuse a number for a placeholder. */
export type Keys<English> = English extends string ? string : { [Key in keyof English]: Keys<English[Key]> };
