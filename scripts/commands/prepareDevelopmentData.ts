import { DOWNLOAD_DIRECTORY, findSourceDirectory, GENERATED_DIRECTORY } from "../build/directories";
import { refreshDataset } from "../build/refreshDataset";
import { fetchStarterSources } from "../fetch/fetchStarterSources";
import { runCommand } from "./runCommand";

async function prepareDevelopmentData(): Promise<void> {
  if (findSourceDirectory() === null) {
    console.log("No sources yet: downloading Switzerland and Liechtenstein from OpenStreetMap.");
    const failure = await fetchStarterSources({ sourceDirectory: DOWNLOAD_DIRECTORY });
    if (failure) console.log(`Download failed, starting anyway: ${failure}`);
  }
  refreshDataset({
    sourceDirectory: findSourceDirectory(),
    outputDirectory: GENERATED_DIRECTORY,
    reportProgress: console.log,
  });
}

void runCommand("dev", prepareDevelopmentData);
