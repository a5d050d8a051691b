import { existsSync, readdirSync } from "node:fs";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const DOWNLOAD_DIRECTORY = path.join(ROOT_DIRECTORY, "data/sources");
export const GENERATED_DIRECTORY = path.join(ROOT_DIRECTORY, "data/generated");

/** A source snapshot beside the checkout, used when nothing was downloaded. */
const SNAPSHOT_DIRECTORY = path.resolve(ROOT_DIRECTORY, "../shared/sources");

export function hasSourceFiles(sourceDirectory: string): boolean {
  return ["osm", "official"]
    .map((name) => path.join(sourceDirectory, name))
    .some(
      (directory) =>
        existsSync(directory) && readdirSync(directory).some((name) => /json$/i.test(name)),
    );
}

export function findSourceDirectory(): string | null {
  return [DOWNLOAD_DIRECTORY, SNAPSHOT_DIRECTORY].find(hasSourceFiles) ?? null;
}
