import { z } from "zod";
import type { CountryCode } from "@/constants/countries";
import type { Publication } from "../sources/official/publication";
import { HttpClient, type HttpClientOptions } from "./httpClient";
import { createOsmDownload } from "./osmDownload";
import { createPublicationDownload } from "./publicationDownload";
import { type FetchReport, runDownloads, type RunOptions } from "./runDownloads";

const DEFAULT_OVERPASS_URL = "https://overpass-api.de/api/interpreter";
const DEFAULT_TIMEOUT_SECONDS = 900;

export interface FetchOptions extends RunOptions, HttpClientOptions {
  countryCodes: readonly CountryCode[];
  /** Defaults to the environment variable `OVERPASS_URL`, then to the public server. */
  overpassUrl?: string;
  /** Timeout of one Overpass query. */
  timeoutSeconds?: number;
}

function getOverpassUrl(options: FetchOptions): string {
  const url = options.overpassUrl ?? (process.env.OVERPASS_URL?.trim() || DEFAULT_OVERPASS_URL);
  if (!z.url({ protocol: /^https?$/ }).safeParse(url).success) {
    throw new Error(`OVERPASS_URL must be an http(s) URL, received "${url}"`);
  }
  return url;
}

/**
 * Downloads the countries' OpenStreetMap data and those of `publications` that lie in them.
 * Download failures are in the report; an invalid `OVERPASS_URL` rejects.
 */
export async function fetchSources(
  options: FetchOptions,
  publications: readonly Publication[],
): Promise<FetchReport> {
  const { countryCodes, reportProgress, timeoutSeconds = DEFAULT_TIMEOUT_SECONDS } = options;
  const client = new HttpClient(options);
  const osmOptions = {
    client,
    overpassUrl: getOverpassUrl(options),
    timeoutSeconds,
    reportProgress,
  };
  const downloads = [
    ...countryCodes.map((countryCode) => createOsmDownload(countryCode, osmOptions)),
    ...publications
      .filter(({ countryCode }) => countryCodes.includes(countryCode))
      .map((publication) => createPublicationDownload(publication, client)),
  ];
  return runDownloads(downloads, options);
}

/** Downloads OpenStreetMap data only. */
export function fetchOsmCountries(options: FetchOptions): Promise<FetchReport> {
  return fetchSources(options, []);
}
