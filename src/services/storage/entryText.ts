import type { z } from "zod";

/** A stored value: an object whose entries are each optional and valid on their own. */
export type Entries = Record<string, unknown>;

/** A JSON object with one entry per line, so that damage to one line leaves the others readable. */
export function serializeEntries(entries: Entries): string {
  const lines = Object.entries(entries).map(
    ([key, value]) => `${JSON.stringify(key)}:${JSON.stringify(value)}`,
  );
  return `{\n${lines.join(",\n")}\n}`;
}

function parseJsonObject(text: string): object | null {
  try {
    const json: unknown = JSON.parse(text);
    return typeof json === "object" && !Array.isArray(json) ? json : null;
  } catch {
    return null;
  }
}

/** Returns every entry of `text` that passes `schema`. `isIntact` is false when any did not. */
export function parseEntries<Value extends Entries>(
  text: string,
  schema: z.ZodType<Value>,
): { value: Value; isIntact: boolean } {
  const json = parseJsonObject(text);
  const result = schema.safeParse(json);
  if (result.success) return { value: result.data, isIntact: true };

  const candidates = json
    ? Object.entries(json).map(([key, entry]) => ({ [key]: entry as unknown }))
    : text.split("\n").map((line) => parseJsonObject(`{${line.replace(/,$/, "")}}`));
  const value = schema.parse({});
  for (const candidate of candidates) Object.assign(value, schema.safeParse(candidate).data);
  return { value, isIntact: false };
}
