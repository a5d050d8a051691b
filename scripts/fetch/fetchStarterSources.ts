import { fetchOsmCountries, type FetchOptions } from "./fetchSources";

/** Downloads Switzerland and Liechtenstein without retries. Resolves to why it failed, or to null. */
export async function fetchStarterSources(
  options: Pick<FetchOptions, "sourceDirectory" | "overpassUrl">,
): Promise<string | null> {
  try {
    const { failures } = await fetchOsmCountries({
      ...options,
      countryCodes: ["CH", "LI"],
      maxAttempts: 1,
      timeoutSeconds: 120,
      stopAtFirstFailure: true,
      reportProgress: () => undefined,
    });
    return failures[0] ?? null;
  } catch (error) {
    return (error as Error).message;
  }
}
