import { createHash } from "node:crypto";
import type { LocatedRecord } from "./parsePublication";

const HASH_LENGTH = 12;

/** Identities of a record, from the most stable to the most specific. */
function listIdentities({ stableKey, type, geometry, attributes }: LocatedRecord): string[] {
  const byPosition = [stableKey, geometry.lat, geometry.lon];
  const byContent = [...byPosition, type, geometry.areaM2, attributes?.conditions];
  return [stableKey ? [stableKey] : byPosition, byPosition, byContent].map((values) =>
    JSON.stringify(values),
  );
}

/** Of two duplicates, prefers the one with more attributes; the order of rows never decides. */
function isPreferredRecord(record: LocatedRecord, other: LocatedRecord): boolean {
  const countDifference =
    Object.keys(record.attributes ?? {}).length - Object.keys(other.attributes ?? {}).length;
  return countDifference === 0
    ? JSON.stringify(record) < JSON.stringify(other)
    : countDifference > 0;
}

/**
 * Maps ids to records. An id is the hash of the record's first identity that no other record
 * shares. Records that agree in every identity are duplicates, and one of them is kept.
 */
export function assignRecordIds(
  idPrefix: string,
  records: LocatedRecord[],
): Map<string, LocatedRecord> {
  const countByIdentity = new Map<string, number>();
  for (const identity of records.flatMap((record) => [...new Set(listIdentities(record))])) {
    countByIdentity.set(identity, (countByIdentity.get(identity) ?? 0) + 1);
  }

  const recordById = new Map<string, LocatedRecord>();
  for (const record of records) {
    const identities = listIdentities(record);
    const identity = identities.find((key) => countByIdentity.get(key) === 1) ?? identities.join();
    const hash = createHash("sha256").update(identity).digest("hex").slice(0, HASH_LENGTH);
    const id = `${idPrefix}-${hash}`;
    const duplicate = recordById.get(id);
    if (!duplicate || isPreferredRecord(record, duplicate)) recordById.set(id, record);
  }
  return recordById;
}
