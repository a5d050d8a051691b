import type { Sections } from "./sectionFile";

/** Concatenated byte strings. Blob `i` spans `offsets[i]` to `offsets[i + 1]` of `bytes`. */
export const BLOB_TABLE_LAYOUT = { offsets: "uint32", bytes: "uint8" } as const;

type BlobTable = Sections<typeof BLOB_TABLE_LAYOUT>;

export function buildBlobTable(blobs: readonly Uint8Array[]): BlobTable {
  const offsets = new Uint32Array(blobs.length + 1);
  blobs.forEach((blob, index) => {
    offsets[index + 1] = offsets[index]! + blob.length;
  });
  const bytes = new Uint8Array(offsets[blobs.length]!);
  blobs.forEach((blob, index) => bytes.set(blob, offsets[index]));
  return { offsets, bytes };
}

export function readBlob({ offsets, bytes }: BlobTable, index: number): Uint8Array {
  return bytes.subarray(offsets[index], offsets[index + 1]);
}
