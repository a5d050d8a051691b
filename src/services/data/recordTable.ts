import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";
import { findPartitionPoint } from "@/utils/binarySearch";
import { BLOB_TABLE_LAYOUT, buildBlobTable, readBlob } from "./blobTable";
import type { Sections } from "./sectionFile";

/**
 * Lines of text, deflated in blocks so that one can be read without the rest. Block `i` is blob `i`
 * and starts at record `blockStarts[i]`. `dictionary` is the preset dictionary of all blocks.
 */
export const RECORD_TABLE_LAYOUT = {
  dictionary: "uint8",
  blockStarts: "uint32",
  /** One value: the size of the largest block when inflated. */
  maxBlockByteLength: "uint32",
  ...BLOB_TABLE_LAYOUT,
} as const;

type RecordTable = Sections<typeof RECORD_TABLE_LAYOUT>;

/** In characters. Reading a record inflates its whole block, so this trades time for file size. */
const MAX_BLOCK_LENGTH = 600;

/** A small block repeats little in itself; sample records supply the common keys and URLs. */
const MAX_DICTIONARY_RECORD_COUNT = 50;
const MIN_DICTIONARY_STRIDE = 20;
/** A back-reference reaches 32 KiB, and a longer dictionary slows the build. */
const MAX_DICTIONARY_BYTE_LENGTH = 8192;

/** Neighbouring places share blocks, and many of one keystroke's rows return with the next. */
const MAX_CACHED_BLOCK_COUNT = 64;

const SEPARATOR = "\n";

function sampleDictionary(records: readonly string[]): Uint8Array {
  const stride = Math.max(
    MIN_DICTIONARY_STRIDE,
    Math.ceil(records.length / MAX_DICTIONARY_RECORD_COUNT),
  );
  const samples = records.filter((_record, index) => index % stride === 0);
  return strToU8(samples.join(SEPARATOR)).subarray(0, MAX_DICTIONARY_BYTE_LENGTH);
}

function findBlockStarts(records: readonly string[]): number[] {
  const blockStarts: number[] = [];
  let blockLength = Infinity;
  records.forEach((record, index) => {
    blockLength += record.length;
    if (blockLength > MAX_BLOCK_LENGTH) {
      blockStarts.push(index);
      blockLength = record.length;
    }
  });
  return blockStarts;
}

/** No record may contain a line feed or a lone surrogate; `JSON.stringify` escapes both. */
export function buildRecordTable(records: readonly string[]): RecordTable {
  const dictionary = sampleDictionary(records);
  const blockStarts = findBlockStarts(records);
  const blocks = blockStarts.map((start, blockIndex) =>
    strToU8(records.slice(start, blockStarts[blockIndex + 1]).join(SEPARATOR)),
  );
  return {
    dictionary,
    blockStarts: Uint32Array.from(blockStarts),
    maxBlockByteLength: Uint32Array.of(
      blocks.reduce((max, block) => Math.max(max, block.length), 0),
    ),
    ...buildBlobTable(blocks.map((block) => deflateSync(block, { dictionary }))),
  };
}

/** Returns a function that reads the record at an index. */
export function createRecordReader(table: RecordTable): (index: number) => string {
  const { dictionary, blockStarts } = table;
  // Without `out`, fflate allocates 128 KiB for every block.
  const inflateOptions = { dictionary, out: new Uint8Array(table.maxBlockByteLength[0]!) };
  const cachedBlocks = new Map<number, string[]>();

  function readBlock(blockIndex: number): string[] {
    let byteStrings = cachedBlocks.get(blockIndex);
    if (!byteStrings) {
      const bytes = inflateSync(readBlob(table, blockIndex), inflateOptions);
      byteStrings = strFromU8(bytes, true).split(SEPARATOR);
      if (cachedBlocks.size === MAX_CACHED_BLOCK_COUNT) cachedBlocks.clear();
      cachedBlocks.set(blockIndex, byteStrings);
    }
    return byteStrings;
  }

  return (index) => {
    const blockIndex =
      findPartitionPoint(0, blockStarts.length, (at) => blockStarts[at]! <= index) - 1;
    const byteString = readBlock(blockIndex)[index - blockStarts[blockIndex]!]!;
    // Decodes UTF-8 in native code. On phones, `TextDecoder` is a polyfill that the engine interprets.
    return decodeURIComponent(escape(byteString));
  };
}
