import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  renameSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { MANIFEST_FILE_NAME, type DataSource } from "@/services/data/dataSource";
import type { Manifest } from "@/types/manifest";
import type { Dataset } from "./encodeDataset";

/** A build replaces its whole directory, so it refuses one that holds anything else. */
export function assertReplaceable(outputDirectory: string): void {
  if (!existsSync(outputDirectory)) return;
  const fileNames = readdirSync(outputDirectory).filter((name) => name !== ".DS_Store");
  const hasManifest = fileNames.includes(MANIFEST_FILE_NAME);
  const foreignName = fileNames.find(
    (name) => !hasManifest || (name !== MANIFEST_FILE_NAME && !name.endsWith(".bin")),
  );
  if (foreignName) {
    throw new Error(
      `Output directory ${outputDirectory} holds ${foreignName}, which is not part of a build`,
    );
  }
}

/** Writes beside `outputDirectory` and then renames, so that a failure leaves the old build whole. */
export function writeDataset({ manifest, files }: Dataset, outputDirectory: string): void {
  const targetDirectory = path.resolve(outputDirectory);
  mkdirSync(path.dirname(targetDirectory), { recursive: true });
  const stagingDirectory = mkdtempSync(`${targetDirectory}.`);
  const nextDirectory = path.join(stagingDirectory, "next");
  try {
    mkdirSync(nextDirectory);
    for (const [fileName, bytes] of files) writeFileSync(path.join(nextDirectory, fileName), bytes);
    writeFileSync(
      path.join(nextDirectory, MANIFEST_FILE_NAME),
      `${JSON.stringify(manifest, null, 2)}\n`,
    );
    if (existsSync(targetDirectory))
      renameSync(targetDirectory, path.join(stagingDirectory, "previous"));
    renameSync(nextDirectory, targetDirectory);
  } finally {
    rmSync(stagingDirectory, { recursive: true });
  }
}

export function openDatasetDirectory(dataDirectory: string): DataSource {
  const manifestPath = path.join(dataDirectory, MANIFEST_FILE_NAME);
  if (!existsSync(manifestPath)) {
    throw new Error(`${dataDirectory} holds no build; run npm run data:build`);
  }
  return {
    readManifest: async () => JSON.parse(await readFile(manifestPath, "utf8")) as Manifest,
    readDataFile: async (fileName) =>
      new Uint8Array(await readFile(path.join(dataDirectory, fileName))),
  };
}
