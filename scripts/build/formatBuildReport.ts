import type { BuildReport } from "./buildDataset";

function formatCounts(counts: [label: string, count: number][]): string[] {
  return counts
    .sort((first, second) => second[1] - first[1])
    .map(([label, count]) => `${String(count).padStart(9)}  ${label}`);
}

export function formatBuildReport({ manifest, dropCountByReason, byteCount }: BuildReport): string {
  const dropCount = [...dropCountByReason.values()].reduce((sum, count) => sum + count, 0);
  return [
    `Kept ${manifest.placeCount} places in ${manifest.countries.length} countries:`,
    ...formatCounts(Object.entries(manifest.countByType)),
    `Dropped or merged ${dropCount} records:`,
    ...formatCounts([...dropCountByReason]),
    `Wrote ${(byteCount / 1e6).toFixed(1)} MB, with ${manifest.townCount} towns.`,
  ].join("\n");
}
