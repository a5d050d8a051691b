import { LANGUAGES } from "@/constants/languages";
import { REGION_IDS } from "@/constants/regions";
import type { Repositories } from "@/services/data/repositories";
import { listVets } from "@/services/emergency/listVets";
import { createI18n } from "@/services/i18n/createI18n";
import { EUROPE_CAMERA } from "@/services/map/camera";
import { describePlace } from "@/services/places/placeText";
import type { PartialResult } from "@/services/places/placeRepository";
import { listQuestions } from "@/services/quiz/questionBank";
import { getRuleSets } from "@/services/rules/ruleSets";
import { searchText } from "@/services/search/searchText";
import type { Place } from "@/types/place";
import { parseChoice, parseCoordinates } from "./parseArguments";

/** `getRepositories` is a function so that the content commands need no data build. */
export type QueryCommand = (argument: string, getRepositories: () => Repositories) => unknown;

const { t } = createI18n("en");

function addDescription(place: Place): Place & { description: string } {
  return { ...place, description: describePlace(place, t) };
}

function assertComplete({
  failedCountryCodes,
}: Pick<PartialResult<unknown>, "failedCountryCodes">): void {
  if (failedCountryCodes.length > 0)
    throw new Error(`Files of ${failedCountryCodes.join(", ")} failed to load`);
}

export async function getStats({ places }: Repositories): Promise<object> {
  const { placeCount, countByType, countries, townCount } = await places.loadManifest();
  const countByCountry = Object.fromEntries(
    countries.map((country) => [country.code, country.placeCount]),
  );
  return { placeCount, countByType, countByCountry, townCount, regionIds: REGION_IDS };
}

/** The commands that print one line per argument. */
export const QUERY_COMMANDS: Record<string, QueryCommand> = {
  "get-place": async (placeId, getRepositories) => {
    const place = await getRepositories().places.findPlace(placeId.trim().toLowerCase());
    return place && addDescription(place);
  },
  "search-text": async (text, getRepositories) => {
    const results = await searchText(getRepositories(), text, EUROPE_CAMERA);
    assertComplete(results);
    return {
      towns: results.towns.map(({ town }) => town),
      places: results.places.map(({ place }) => addDescription(place)),
    };
  },
  "detect-region": async (text, getRepositories) => {
    const regionIndex = await getRepositories().loadRegionIndex();
    return regionIndex.locateCoordinates(parseCoordinates(text))?.regionId ?? null;
  },
  "list-vets": async (text, getRepositories) => {
    const vets = await listVets(getRepositories().places, parseCoordinates(text));
    assertComplete(vets);
    return vets.items.map(({ place }) => addDescription(place));
  },
  "get-rules": (text) => getRuleSets(parseChoice(text, REGION_IDS, "region id")),
  "list-questions": (text) => listQuestions(parseChoice(text, LANGUAGES, "language")),
};
