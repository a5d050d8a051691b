import { existsSync, readdirSync, statSync } from "node:fs";
import path from "node:path";
import { MANIFEST_FILE_NAME } from "@/services/data/dataSource";
import { buildDataset, type BuildOptions } from "./buildDataset";
import { ROOT_DIRECTORY } from "./directories";
import { formatBuildReport } from "./formatBuildReport";

/** Everything besides the sources that decides a build's bytes. */
const INPUT_DIRECTORIES = [
  "data/geography",
  "scripts/build",
  "scripts/sources",
  "src/constants",
  "src/services",
  "src/types",
  "src/utils",
].map((directory) => path.join(ROOT_DIRECTORY, directory));

/** Subdirectories count too, since deleting a file changes only its directory's time. */
function hasChangedSince(directory: string, timeMs: number): boolean {
  return readdirSync(directory, { recursive: true, encoding: "utf8" }).some(
    (entry) => statSync(path.join(directory, entry)).mtimeMs > timeMs,
  );
}

export function isDatasetStale(
  outputDirectory: string,
  extraInputDirectory: string | null,
): boolean {
  const manifestPath = path.join(outputDirectory, MANIFEST_FILE_NAME);
  if (!existsSync(manifestPath)) return true;
  const builtAtMs = statSync(manifestPath).mtimeMs;
  return [...INPUT_DIRECTORIES, ...(extraInputDirectory ? [extraInputDirectory] : [])].some(
    (directory) => hasChangedSince(directory, builtAtMs),
  );
}

/** Builds only when the build is missing or older than one of its inputs. */
export function refreshDataset(options: BuildOptions): void {
  if (isDatasetStale(options.outputDirectory, options.sourceDirectory)) {
    options.reportProgress(formatBuildReport(buildDataset(options)));
  }
}
