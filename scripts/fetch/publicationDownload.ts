import { parsePublication } from "../sources/official/parsePublication";
import type { Publication } from "../sources/official/publication";
import type { HttpClient } from "./httpClient";
import type { Download } from "./runDownloads";

const REQUEST_TIMEOUT_MS = 180_000;

export function createPublicationDownload(publication: Publication, client: HttpClient): Download {
  // Validates as the build does, so a file that would fail the build never replaces a good one.
  const countRecords = (content: unknown) => parsePublication(publication, content).records.length;
  return {
    label: publication.fileName,
    relativePath: `official/${publication.fileName}`,
    host: new URL(publication.downloadUrl).host,
    countRecords,
    fetchFile: async () => {
      const content = await client.fetchJson({
        url: publication.downloadUrl,
        timeoutMs: REQUEST_TIMEOUT_MS,
      });
      return { text: JSON.stringify(content), recordCount: countRecords(content) };
    },
  };
}
