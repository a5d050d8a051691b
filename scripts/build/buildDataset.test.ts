import { createHash } from "node:crypto";
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createRepositories } from "@/services/data/repositories";
import { PLACE_TYPES } from "@/types/place";
import { writeSampleSources } from "../../dev/samples/writeSampleSources";
import { buildDataset, type BuildReport } from "./buildDataset";
import { openDatasetDirectory } from "./datasetDirectory";

// A build indexes all towns, which takes long on a slow machine.
jest.setTimeout(240_000);

const rootDirectory = mkdtempSync(path.join(tmpdir(), "build-test-"));
const outputDirectory = path.join(rootDirectory, "output");
let report: BuildReport;

function createSources(
  name: string,
  editSwissFile: (text: string) => string = (text) => text,
): string {
  const sourceDirectory = path.join(rootDirectory, name);
  writeSampleSources(sourceDirectory);
  const filePath = path.join(sourceDirectory, "osm/CH.json");
  writeFileSync(filePath, editSwissFile(readFileSync(filePath, "utf8")));
  return sourceDirectory;
}

function runBuild(sourceDirectory: string, targetDirectory: string): BuildReport {
  return buildDataset({
    sourceDirectory,
    outputDirectory: targetDirectory,
    reportProgress: () => undefined,
  });
}

function hashFiles(directory: string): Record<string, string> {
  const hashFile = (name: string) =>
    createHash("sha256")
      .update(readFileSync(path.join(directory, name)))
      .digest("hex");
  return Object.fromEntries(readdirSync(directory).map((name) => [name, hashFile(name)]));
}

beforeAll(() => {
  report = runBuild(createSources("clean"), outputDirectory);
});

afterAll(() => rmSync(rootDirectory, { recursive: true }));

test("the sample sources give places of all twelve types", () => {
  expect(PLACE_TYPES.filter((type) => report.manifest.countByType[type] === 0)).toEqual([]);
});

test("a built place has its outline, region, nearest town and source link", async () => {
  const { places } = createRepositories(openDatasetDirectory(outputDirectory));

  expect(await places.findPlace("osm-w900000000000")).toMatchObject({
    name: "Hundewiese Musterau",
    outline: expect.any(Array),
    areaM2: expect.any(Number),
    regionId: "CH-BE",
    nearestTown: "Bern",
    sourceKind: "osm",
    sourceUrl: "https://www.openstreetmap.org/way/900000000000",
  });
});

test("the same sources with a byte order mark and CRLF give the same bytes", () => {
  const secondDirectory = path.join(rootDirectory, "second-output");

  runBuild(
    createSources("windows", (text) => `\uFEFF${text.replaceAll("},", "},\r\n")}`),
    secondDirectory,
  );

  expect(hashFiles(secondDirectory)).toEqual(hashFiles(outputDirectory));
});

test("a malformed source names its file and leaves the previous build whole", () => {
  const expectedHashes = hashFiles(outputDirectory);

  expect(() =>
    runBuild(
      createSources("truncated", (text) => text.slice(0, 500)),
      outputDirectory,
    ),
  ).toThrow(/CH\.json/);
  expect(hashFiles(outputDirectory)).toEqual(expectedHashes);
});

test("a directory with other files is not replaced", () => {
  const foreignDirectory = path.join(rootDirectory, "documents");
  mkdirSync(foreignDirectory);
  writeFileSync(path.join(foreignDirectory, "notes.txt"), "text");

  expect(() => runBuild(createSources("unused"), foreignDirectory)).toThrow(/notes\.txt/);
});
