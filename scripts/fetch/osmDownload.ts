import { z } from "zod";
import type { CountryCode } from "@/constants/countries";
import type { HttpClient } from "./httpClient";
import { createOverpassQuery, TAG_FILTERS } from "./overpassQuery";
import type { Download, DownloadedFile } from "./runDownloads";

/** Expected to exceed the server's limits in one request, so each filter is requested alone. */
const LARGE_COUNTRIES: readonly CountryCode[] = ["DE", "ES", "FR", "GB", "IT", "PL"];
const RESOURCE_LIMIT_PATTERN = /timed out|out of memory/i;
/** Time for queueing and transfer, relative to the query's own timeout. */
const REQUEST_TIMEOUT_FACTOR = 1.5;

const responseSchema = z.object({
  osm3s: z.looseObject({ timestamp_osm_base: z.string().optional() }).optional(),
  elements: z.array(z.looseObject({ type: z.string(), id: z.number() })),
  remark: z.string().optional(),
});

type OverpassResponse = z.infer<typeof responseSchema>;

interface OsmDownloadOptions {
  client: HttpClient;
  overpassUrl: string;
  timeoutSeconds: number;
  reportProgress: (message: string) => void;
}

/** Yields complete responses that cover `tagFilters`, halving a request that exceeds a limit. */
async function* fetchParts(
  countryCode: CountryCode,
  tagFilters: readonly string[],
  options: OsmDownloadOptions,
): AsyncGenerator<OverpassResponse> {
  const { client, overpassUrl, timeoutSeconds, reportProgress } = options;
  const content = await client.fetchJson({
    url: overpassUrl,
    form: { data: createOverpassQuery(countryCode, tagFilters, timeoutSeconds) },
    timeoutMs: Math.ceil(timeoutSeconds * REQUEST_TIMEOUT_FACTOR * 1000),
  });
  const { data: response } = responseSchema.safeParse(content);
  if (!response) throw new Error("JSON is not an Overpass response");
  if (!response.remark) {
    yield response;
    return;
  }

  // With a remark, the elements are incomplete whatever their number.
  if (tagFilters.length === 1 || !RESOURCE_LIMIT_PATTERN.test(response.remark)) {
    throw new Error(`Overpass remark: ${response.remark}`);
  }
  reportProgress(`  splitting the request after: ${response.remark}`);
  const middleIndex = Math.floor(tagFilters.length / 2);
  yield* fetchParts(countryCode, tagFilters.slice(0, middleIndex), options);
  yield* fetchParts(countryCode, tagFilters.slice(middleIndex), options);
}

/** Joins the parts into one Overpass response with one element a line. */
async function fetchCountry(
  countryCode: CountryCode,
  options: OsmDownloadOptions,
): Promise<DownloadedFile> {
  const filterGroups = LARGE_COUNTRIES.includes(countryCode)
    ? TAG_FILTERS.map((tagFilter) => [tagFilter])
    : [TAG_FILTERS];
  // Elements are kept as text, which takes far less memory than their parsed geometry.
  const lineByKey = new Map<string, string>();
  let osm3s: OverpassResponse["osm3s"];

  for (const [index, tagFilters] of filterGroups.entries()) {
    if (filterGroups.length > 1)
      options.reportProgress(`  part ${index + 1}/${filterGroups.length}`);
    for await (const part of fetchParts(countryCode, tagFilters, options)) {
      // The first part has the oldest data timestamp.
      osm3s ??= part.osm3s;
      for (const element of part.elements) {
        lineByKey.set(`${element.type}/${element.id}`, JSON.stringify(element));
      }
    }
  }
  if (lineByKey.size === 0) {
    throw new Error("empty response: no elements; the server may not know the country's area");
  }
  const lines = [...lineByKey.values()].join(",\n");
  return {
    text: `{"version":0.6,"osm3s":${JSON.stringify(osm3s ?? {})},"elements":[\n${lines}\n]}\n`,
    recordCount: lineByKey.size,
  };
}

export function createOsmDownload(countryCode: CountryCode, options: OsmDownloadOptions): Download {
  return {
    label: countryCode,
    relativePath: `osm/${countryCode}.json`,
    host: new URL(options.overpassUrl).host,
    fetchFile: () => fetchCountry(countryCode, options),
    countRecords: (content) => responseSchema.parse(content).elements.length,
  };
}
