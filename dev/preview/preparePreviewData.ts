import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import { buildDataset } from "../../scripts/build/buildDataset";
import {
  findSourceDirectory,
  GENERATED_DIRECTORY,
  ROOT_DIRECTORY,
} from "../../scripts/build/directories";
import { isDatasetStale, refreshDataset } from "../../scripts/build/refreshDataset";
import { runCommand } from "../../scripts/commands/runCommand";
import { writeSampleSources } from "../samples/writeSampleSources";

const SAMPLE_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/public/data/sample");
const DEFAULT_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/public/data/default");

function refreshSampleDataset(): void {
  if (!isDatasetStale(SAMPLE_DIRECTORY, path.join(ROOT_DIRECTORY, "dev/samples"))) return;
  console.log("Building the sample places");
  const sourceDirectory = mkdtempSync(path.join(tmpdir(), "sample-sources-"));
  writeSampleSources(sourceDirectory);
  buildDataset({
    sourceDirectory,
    outputDirectory: SAMPLE_DIRECTORY,
    isSample: true,
    reportProgress: () => undefined,
  });
  rmSync(sourceDirectory, { recursive: true });
}

/** Fills `dev/public/data`. `default` holds the real places where there are sources, else the samples. */
function preparePreviewData(): void {
  const { values } = parseArgs({ options: { "sample-only": { type: "boolean" } } });
  refreshSampleDataset();
  if (values["sample-only"]) return;

  const sourceDirectory = findSourceDirectory();
  if (sourceDirectory)
    refreshDataset({
      sourceDirectory,
      outputDirectory: GENERATED_DIRECTORY,
      reportProgress: console.log,
    });
  rmSync(DEFAULT_DIRECTORY, { recursive: true, force: true });
  cpSync(sourceDirectory ? GENERATED_DIRECTORY : SAMPLE_DIRECTORY, DEFAULT_DIRECTORY, {
    recursive: true,
  });
}

void runCommand("preview", preparePreviewData);
