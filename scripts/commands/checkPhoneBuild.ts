import { execFileSync } from "node:child_process";
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { MANIFEST_FILE_NAME } from "@/services/data/dataSource";
import type { Manifest } from "@/types/manifest";
import { dependencies } from "../../package.json";

const PLATFORMS = ["android", "ios"];
const FORBIDDEN_DIRECTORIES = ["dev", "test", "scripts"];
const MANIFEST_PATH = `data/generated/${MANIFEST_FILE_NAME}`;

const ALLOWED_PERMISSIONS = [
  "android.permission.ACCESS_COARSE_LOCATION",
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.INTERNET",
  "android.permission.VIBRATE",
  "NSLocationWhenInUseUsageDescription",
  // From expo-dev-client, which removes it from release builds.
  "NSLocalNetworkUsageDescription",
];

interface AndroidPermission {
  $: { "android:name": string; "tools:node"?: string };
}

interface NativeConfig {
  android: { manifest: { manifest: { "uses-permission": AndroidPermission[] } } };
  ios: { infoPlist: object; entitlements: object };
}

function runExpo(args: string[]): string {
  return execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "pipe", "inherit"],
  });
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

/** Introspection omits the libraries' own manifests, which Gradle merges into the app's. */
function readLibraryPermissions(packageName: string): string[] {
  const filePath = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  if (!existsSync(filePath)) return [];
  const matches = readFileSync(filePath, "utf8").matchAll(/<uses-permission[^>]*?name="([^"]+)"/g);
  return Array.from(matches, (match) => match[1]!);
}

function findPermissionViolations(): string[] {
  const config = JSON.parse(runExpo(["config", "--type", "introspect", "--json"]));
  const { android, ios }: NativeConfig = config._internal.modResults;
  const entries = android.manifest.manifest["uses-permission"].map((entry) => entry.$);
  const permissions = new Set([
    ...entries.map((entry) => entry["android:name"]),
    ...Object.keys(dependencies).flatMap(readLibraryPermissions),
    ...Object.keys(ios.infoPlist).filter((key) =>
      /UsageDescription$|^UIBackgroundModes$/.test(key),
    ),
    ...Object.keys(ios.entitlements),
  ]);
  for (const entry of entries) {
    if (entry["tools:node"] === "remove") permissions.delete(entry["android:name"]);
  }
  console.log(`Permissions: ${[...permissions].join(", ")}`);
  return [...permissions]
    .filter((permission) => !ALLOWED_PERMISSIONS.includes(permission))
    .map((permission) => `Permission ${permission} is not in ALLOWED_PERMISSIONS.`);
}

function exportBundles(outputDirectory: string): void {
  const platformArgs = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  const args = ["export", ...platformArgs, "--output-dir", outputDirectory];
  // Shows that Hermes compiles the bundles. Its compiler has no build for Linux on Arm.
  if (process.arch !== "arm64") runExpo(args);
  // The source map of bytecode omits JSON modules, so the inspected export is plain JavaScript.
  runExpo([...args, "--no-bytecode", "--source-maps", "--dump-assetmap"]);
}

/** Paths are relative to the project root. */
function listModulePaths(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  const modulePaths = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((name) => readJson<{ sources: string[] }>(path.join(bundleDirectory, name)).sources)
    .map((source) => source.replaceAll("\\", "/").replace(/^\//, ""));
  // Guards against a change of the path format, after which no forbidden path would match.
  if (!modulePaths.includes("src/App.tsx")) {
    throw new Error(`The ${platform} source map does not list src/App.tsx.`);
  }
  console.log(`${platform}: ${modulePaths.length} modules`);
  return modulePaths;
}

function listAssetPaths(outputDirectory: string): string[] {
  const assets = readJson<Record<string, { files: string[] }>>(
    path.join(outputDirectory, "assetmap.json"),
  );
  return Object.values(assets)
    .flatMap((asset) => asset.files)
    .map((filePath) => path.relative(".", filePath).replaceAll("\\", "/"));
}

function findBundleViolations(outputDirectory: string): string[] {
  exportBundles(outputDirectory);
  const bundledPaths = new Set([
    ...PLATFORMS.flatMap((platform) => listModulePaths(outputDirectory, platform)),
    ...listAssetPaths(outputDirectory),
  ]);
  const violations = [...bundledPaths]
    .filter((filePath) => FORBIDDEN_DIRECTORIES.includes(filePath.split("/")[0]!))
    .map((filePath) => `The bundles contain ${filePath}.`);

  if (!existsSync(MANIFEST_PATH)) {
    console.warn(`${MANIFEST_PATH} is missing, so the bundles contain no places.`);
    return violations;
  }
  const { isSample, placeCount } = readJson<Manifest>(MANIFEST_PATH);
  console.log(`Places: ${placeCount}`);
  if (isSample) violations.push(`${MANIFEST_PATH} describes sample data.`);
  if (!bundledPaths.has(MANIFEST_PATH)) violations.push(`The bundles lack ${MANIFEST_PATH}.`);
  return violations;
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), "dog-park-map-export-"));
try {
  const violations = [...findPermissionViolations(), ...findBundleViolations(outputDirectory)];
  if (violations.length > 0) throw new Error(violations.join("\n"));
  console.log("check:phone: passed.");
} catch (error) {
  console.error(`check:phone: ${(error as Error).message}`);
  process.exitCode = 1;
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
