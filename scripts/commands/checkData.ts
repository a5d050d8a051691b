import { parseArgs } from "node:util";
import { createRepositories } from "@/services/data/repositories";
import { openDatasetDirectory } from "../build/datasetDirectory";
import { GENERATED_DIRECTORY } from "../build/directories";
import { findReleaseFaults } from "../build/findReleaseFaults";
import { runCommand } from "./runCommand";

async function checkData(): Promise<void> {
  const { values } = parseArgs({
    options: { "data-directory": { type: "string", default: GENERATED_DIRECTORY } },
  });
  const { places, ...sharedFileLoaders } = createRepositories(
    openDatasetDirectory(values["data-directory"]),
  );
  const manifest = await places.loadManifest();

  const faults = findReleaseFaults(manifest);
  if (faults.length > 0) throw new Error(`not a release dataset: ${faults.join("; ")}`);

  // Opening a file verifies its header and length.
  await Promise.all(Object.values(sharedFileLoaders).map((loadFile) => loadFile()));
  await Promise.all(
    manifest.countries.map(({ code }) => places.getPlace({ countryCode: code, index: 0 })),
  );
  console.log(
    `Release dataset: ${manifest.placeCount} places in ${manifest.countries.length} countries.`,
  );
}

void runCommand("data:check", checkData);
