export type Tags = Record<string, string>;

/** The lower-case values of a tag, split on semicolons. */
export function getTagValues(tags: Tags, key: string): string[] {
  const text = tags[key];
  if (text === undefined) return [];
  return text
    .split(";")
    .map((value) => value.trim().toLowerCase())
    .filter((value) => value !== "");
}

export function hasTag(tags: Tags, key: string, ...values: string[]): boolean {
  return getTagValues(tags, key).some((value) => values.includes(value));
}

/** Whether `key` is present with a value other than `no`. */
export function hasFeature(tags: Tags, key: string): boolean {
  return getTagValues(tags, key).some((value) => value !== "no");
}

/** The trimmed, non-empty texts of `keys`, in order. */
export function getTagTexts(tags: Tags, ...keys: string[]): string[] {
  return keys.map((key) => tags[key]?.trim() ?? "").filter((text) => text !== "");
}

/** Maps a tag key, then its value, to a result. Earlier keys take precedence. */
export type TagTable<Result> = Record<string, Record<string, Result>>;

export function lookUpTags<Result>(tags: Tags, table: TagTable<Result>): Result | undefined {
  for (const key in table) {
    if (tags[key] === undefined) continue;
    const results = table[key]!;
    const value = getTagValues(tags, key).find((candidate) => Object.hasOwn(results, candidate));
    if (value !== undefined) return results[value];
  }
  return undefined;
}
