import { createBundledDataSource } from "./bundledDataSource";

jest.mock("expo-asset", () => ({
  Asset: {
    fromModule: (moduleId: number) => ({
      downloadAsync: async () => ({ localUri: `file:///cache/${moduleId}` }),
    }),
  },
}));
jest.mock("expo-file-system", () => ({
  File: jest.fn((uri: string) => ({ bytes: async () => new TextEncoder().encode(uri) })),
}));

function createDataSource(modules: Record<string, unknown>) {
  const requireModule = (key: string) => modules[key];
  return createBundledDataSource(
    Object.assign(requireModule, { keys: () => Object.keys(modules) }),
  );
}

describe("createBundledDataSource", () => {
  it("returns the bundled manifest", async () => {
    const dataSource = createDataSource({ "./manifest.json": { placeCount: 3 } });
    await expect(dataSource.readManifest()).resolves.toEqual({ placeCount: 3 });
  });

  it("rejects readManifest without a data build", async () => {
    await expect(createDataSource({}).readManifest()).rejects.toThrow("manifest.json");
  });

  it("reads the local copy of the named asset", async () => {
    const dataSource = createDataSource({ "./towns.bin": 7, "./regions.bin": 8 });
    const bytes = await dataSource.readDataFile("regions.bin");
    expect(String.fromCharCode(...bytes)).toBe("file:///cache/8");
  });

  it("rejects readDataFile with the name of a missing file", async () => {
    await expect(createDataSource({}).readDataFile("points_ch.bin")).rejects.toThrow(
      "points_ch.bin",
    );
  });
});
