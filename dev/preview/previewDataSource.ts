import { MANIFEST_FILE_NAME, type DataSource } from "@/services/data/dataSource";
import type { Manifest } from "@/types/manifest";

interface PreviewDataOptions {
  dataset: string;
  /** Reads of a file whose name contains this text reject. */
  failingName: string | null;
  /** Reads of a file whose name contains this text never settle. */
  hangingName: string | null;
}

/** Reads a build that `preparePreviewData` put under `dev/public/data`. */
export function createPreviewDataSource({
  dataset,
  failingName,
  hangingName,
}: PreviewDataOptions): DataSource {
  async function fetchFile(fileName: string): Promise<Response> {
    if (failingName && fileName.includes(failingName))
      throw new Error(`Simulated failure of ${fileName}`);
    if (hangingName && fileName.includes(hangingName)) await new Promise(() => undefined);
    const response = await fetch(`/data/${dataset}/${fileName}`);
    if (!response.ok) throw new Error(`HTTP ${response.status} for ${fileName}`);
    return response;
  }

  return {
    readManifest: async () => (await fetchFile(MANIFEST_FILE_NAME)).json() as Promise<Manifest>,
    readDataFile: async (fileName) =>
      new Uint8Array(await (await fetchFile(fileName)).arrayBuffer()),
  };
}
