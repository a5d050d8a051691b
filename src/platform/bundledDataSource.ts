import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { MANIFEST_FILE_NAME, type DataSource } from "@/services/data/dataSource";
import type { Manifest } from "@/types/manifest";

/** The result of Metro's `require.context`. Its keys have the form `./fileName`. */
export interface ModuleContext {
  (key: string): unknown;
  keys: () => string[];
}

export function createBundledDataSource(dataFiles: ModuleContext): DataSource {
  function requireDataFile(fileName: string): unknown {
    const key = `./${fileName}`;
    if (!dataFiles.keys().includes(key)) {
      throw new Error(`The bundle has no data file ${fileName}. Run npm run data:build.`);
    }
    return dataFiles(key);
  }

  return {
    readManifest: async () => requireDataFile(MANIFEST_FILE_NAME) as Manifest,
    async readDataFile(fileName) {
      // In a release build this "download" only resolves or copies a file inside the app.
      const asset = await Asset.fromModule(requireDataFile(fileName) as number).downloadAsync();
      if (asset.localUri === null) throw new Error(`Data file ${fileName} has no localUri.`);
      return new File(asset.localUri).bytes();
    },
  };
}
