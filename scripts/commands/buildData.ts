import { parseArgs } from "node:util";
import { buildDataset } from "../build/buildDataset";
import { findSourceDirectory, GENERATED_DIRECTORY, hasSourceFiles } from "../build/directories";
import { formatBuildReport } from "../build/formatBuildReport";
import { runCommand } from "./runCommand";

function buildData(): void {
  const { values } = parseArgs({
    options: {
      "source-directory": { type: "string" },
      "output-directory": { type: "string", default: GENERATED_DIRECTORY },
    },
  });
  const sourceDirectory = values["source-directory"] ?? findSourceDirectory();
  if (sourceDirectory !== null && !hasSourceFiles(sourceDirectory)) {
    throw new Error(`Source directory ${sourceDirectory} has no files under osm/ or official/`);
  }

  console.log(
    sourceDirectory
      ? `Building from ${sourceDirectory}`
      : "No sources: building without places. See npm run data:fetch.",
  );
  const report = buildDataset({
    sourceDirectory,
    outputDirectory: values["output-directory"],
    reportProgress: console.log,
  });
  console.log(formatBuildReport(report));
}

void runCommand("data:build", buildData);
