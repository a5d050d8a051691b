import type { TFunction } from "i18next";
import type { PlaceCondition } from "@/types/place";

/** OpenStreetMap's conditional syntax, such as `no @ (Apr-Sep)`. The first group is the period. */
const CONDITION_PATTERNS = [
  ["noDogs", /^no\s*@([^@]+)$/],
  ["dogsAllowed", /^(?:yes|designated)\s*@([^@]+)$/],
  ["leashed", /^leashed\s*@([^@]+)$/],
  ["unleashed", /^unleashed\s*@([^@]+)$/],
  ["noAccess", /^access: no\s*@([^@]+)$/],
  ["seasonalDuring", /^(?:drinking water )?seasonal:([^@]+)$/],
  ["seasonal", /^(?:drinking water: )?seasonal$/],
] as const;

/** Translates a condition of a known form. Its period, and any other text, stay as the source has them. */
export function describeCondition({ text }: PlaceCondition, t: TFunction): string {
  for (const [kind, pattern] of CONDITION_PATTERNS) {
    const match = pattern.exec(text);
    if (!match) continue;
    const period = (match[1] ?? "")
      .trim()
      .replace(/^\(([^()]*)\)$/, "$1")
      .replace(/[;,]\s*/g, ", ");
    return t(`conditions.${kind}`, { period });
  }
  return text;
}
