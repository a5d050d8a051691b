import { z } from "zod";
import { REGION_IDS } from "@/constants/regions";
import { isBreedId, type BreedId } from "./breedNames";
import { RULE_LANGUAGES } from "./ruleLanguages";

const textSchema = z.string().trim().min(1);
const languageCodeSchema = z.enum(RULE_LANGUAGES);
const monthDaySchema = z.string().regex(/^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/);

/**
 * A legal fact. `value: "unknown"` is never the same as "none". `source` names the statute or page
 * in which the value was read; null marks a value that no source confirms.
 */
function createFactSchema<Value extends z.ZodType>(valueSchema: Value) {
  return z.strictObject({
    value: z.union([z.literal("unknown"), valueSchema]),
    source: textSchema.nullable(),
  });
}

const seasonSchema = z.strictObject({
  start: monthDaySchema,
  end: monthDaySchema,
  scopes: z
    .array(
      z.enum([
        "everywhere",
        "forest",
        "forestOffTracks",
        "forestEdge",
        "openCountry",
        "meadows",
        "wildlifeAreas",
        "beach",
        "designatedZones",
      ]),
    )
    .min(1),
  /** True when districts or individual zones set their own dates. */
  variesLocally: z.boolean(),
});

const breedGroupSchema = z.strictObject({
  /** `ban`: may not be kept, acquired or brought in. `importBan`: only bringing in is banned. */
  measures: z
    .array(z.enum(["ban", "importBan", "permit", "muzzle", "leash", "course", "temperamentTest"]))
    .min(1),
  /** Keys of `content/breeds/en.json`. */
  breedIds: z.array(z.custom<BreedId>(isBreedId, "Unknown breed id")).min(1),
  /** Set when the measures depend on the dog's papers. */
  pedigree: z.enum(["withPedigree", "withoutPedigree"]).optional(),
});

/** An empty `groups` array with `isComplete` means that the law has no breed list. */
const breedListSchema = z.strictObject({
  groups: z.array(breedGroupSchema),
  /** False when this law or local law lists further breeds, so that an absent breed is not confirmed. */
  isComplete: z.boolean(),
});

const statuteSchema = z.strictObject({
  title: textSchema,
  url: z.url({ protocol: /^https?$/ }).nullable(),
  /** The day on which the statute first took effect; single rules may be younger. */
  validFrom: createFactSchema(z.iso.date()),
  source: textSchema.nullable(),
});

const ruleTextSchema = z.strictObject({
  /** What an owner must do. */
  paragraphs: z.array(textSchema).min(1).max(5),
  /** What holds for visitors, or that this is not confirmed. */
  visitors: textSchema,
});

const sharedFields = {
  checkedOn: z.iso.date(),
  statute: statuteSchema.nullable(),
  breeds: createFactSchema(breedListSchema),
  /** English, German and each local language, by ISO 639-1 code. */
  texts: z.partialRecord(languageCodeSchema, ruleTextSchema),
};

export const regionRulesSchema = z.strictObject({
  ...sharedFields,
  regionId: z.enum(REGION_IDS),
  localLanguages: z.array(languageCodeSchema).min(1),
  /** `none` means no region-wide duty; local rules still apply. */
  leash: createFactSchema(z.enum(["general", "urban", "seasonal", "none"])),
  /** True when a muzzle may replace the leash for the duty in `leash`. */
  muzzleReplacesLeash: z.boolean(),
  /** `none` needs a source that shows there is no region-wide season. */
  breedingSeason: createFactSchema(z.union([z.literal("none"), seasonSchema])),
  forestLeashAllYear: createFactSchema(z.boolean()),
  /** Periods that apply only in designated zones. */
  zoneSeasons: z.array(seasonSchema.extend({ source: textSchema.nullable() })),
  competenceProof: createFactSchema(z.enum(["required", "listedBreeds", "none"])),
});

/** Federal law of a country whose regions are its states or cantons. */
export const nationalRulesSchema = z.strictObject({
  ...sharedFields,
  countryCode: z.enum(["AT", "CH", "DE"]),
});

export type RegionRules = z.infer<typeof regionRulesSchema>;
export type NationalRules = z.infer<typeof nationalRulesSchema>;
export type RuleSeason = z.infer<typeof seasonSchema>;
export type BreedGroup = z.infer<typeof breedGroupSchema>;
export type RuleText = z.infer<typeof ruleTextSchema>;
export type Statute = z.infer<typeof statuteSchema>;
