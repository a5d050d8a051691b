import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { feature } from "topojson-client";
import type { Feature } from "geojson";
import type { GeometryCollection, Topology } from "topojson-specification";
import { GEOGRAPHY_DIRECTORY } from "../build/geographyFiles";

export function readPackageText(filePath: string): string {
  return readFileSync(path.join(__dirname, "node_modules", filePath), "utf8");
}

export function readPackageJson<Content>(filePath: string): Content {
  return JSON.parse(readPackageText(filePath)) as Content;
}

export function readTopologyFeatures(filePath: string, objectName: string): Feature[] {
  const topology = readPackageJson<Topology>(filePath);
  return feature(topology, topology.objects[objectName] as GeometryCollection).features;
}

/** JSON with one line per value at `lineDepth`, which keeps files compact and diffs readable. */
function formatJson(value: unknown, lineDepth: number): string {
  if (lineDepth === 0 || typeof value !== "object" || value === null) return JSON.stringify(value);
  if (Array.isArray(value)) {
    return `[\n${value.map((item) => formatJson(item, lineDepth - 1)).join(",\n")}\n]`;
  }
  const members = Object.entries(value).map(
    ([key, item]) => `${JSON.stringify(key)}:${formatJson(item, lineDepth - 1)}`,
  );
  return `{\n${members.join(",\n")}\n}`;
}

export function writeGeographyFile(fileName: string, value: unknown, lineDepth: number): void {
  const text = `${formatJson(value, lineDepth)}\n`;
  writeFileSync(path.join(GEOGRAPHY_DIRECTORY, fileName), text);
  console.log(`${fileName}: ${Buffer.byteLength(text)} bytes`);
}
