import { z } from "zod";
import { FALLBACK_LANGUAGE, LANGUAGES, type Language } from "@/constants/languages";
import { createRecordByType } from "@/services/places/placeTypes";
import type { StoreDefinition } from "@/services/storage/persistentStore";
import { PLACE_TYPES, type PlaceFilters } from "@/types/place";

/** Holds only what the user chose, so that everything else follows the defaults. */
const storedSettingsSchema = z
  .object({
    language: z.enum(LANGUAGES),
    units: z.enum(["km", "mi"]),
    filters: z.partialRecord(z.enum(PLACE_TYPES), z.boolean()),
    /** True once the user answered the app's own explanation of the location request. */
    hasAnsweredLocationPrompt: z.boolean(),
  })
  .partial();

export type StoredSettings = z.infer<typeof storedSettingsSchema>;
export type Units = NonNullable<StoredSettings["units"]>;

export interface Settings {
  language: Language;
  units: Units;
  filters: PlaceFilters;
  hasAnsweredLocationPrompt: boolean;
}

export const SETTINGS_STORE: StoreDefinition<StoredSettings> = {
  key: "settings/v1",
  schema: storedSettingsSchema,
  shardCount: 1,
};

/** `water` and `wasteBags` are off by default because they are most of the markers. */
const DEFAULT_FILTERS = createRecordByType((type) => type !== "water" && type !== "wasteBags");

/** The first supported language among BCP 47 tags such as `de-CH`, else English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const codes = languageTags.map((tag) => tag.toLowerCase().split(/[-_]/)[0]);
  return (
    codes.find((code): code is Language => LANGUAGES.includes(code as Language)) ??
    FALLBACK_LANGUAGE
  );
}

export function resolveSettings(
  stored: StoredSettings,
  deviceLanguageTags: readonly string[],
): Settings {
  return {
    language: stored.language ?? selectLanguage(deviceLanguageTags),
    units: stored.units ?? "km",
    filters: { ...DEFAULT_FILTERS, ...stored.filters },
    hasAnsweredLocationPrompt: stored.hasAnsweredLocationPrompt ?? false,
  };
}
