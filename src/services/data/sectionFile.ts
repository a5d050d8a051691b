/**
 * Container of named typed arrays, shared by all data files. Reading creates views and copies
 * nothing. Layout, little-endian: magic, format version, section count, one byte length per section
 * (all uint32), then the sections, each padded to 8 bytes.
 */

export const DATA_FORMAT_VERSION = 1;

const MAGIC = 0x464d5044; // "DPMF"
const FIXED_HEADER_WORD_COUNT = 3;
const ALIGNMENT = 8;

const ARRAY_TYPES = {
  uint8: Uint8Array,
  uint16: Uint16Array,
  uint32: Uint32Array,
  int32: Int32Array,
  float64: Float64Array,
};

interface ArraysByType {
  uint8: Uint8Array;
  uint16: Uint16Array;
  uint32: Uint32Array;
  int32: Int32Array;
  float64: Float64Array;
}

/** Section names and element types, in file order. The writer and the reader share one layout. */
export type SectionLayout = Record<string, keyof ArraysByType>;

export type Sections<Layout extends SectionLayout> = {
  [Name in keyof Layout]: ArraysByType[Layout[Name]];
};

function alignOffset(offset: number): number {
  return Math.ceil(offset / ALIGNMENT) * ALIGNMENT;
}

export function encodeSections<Layout extends SectionLayout>(
  layout: Layout,
  sections: Sections<Layout>,
): Uint8Array {
  const arrays = Object.keys(layout).map((name: keyof Layout) => sections[name]);
  const byteLengths = arrays.map((array) => array.byteLength);
  const header = Uint32Array.of(MAGIC, DATA_FORMAT_VERSION, arrays.length, ...byteLengths);
  const parts = [header, ...arrays];
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + alignOffset(part.byteLength), 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(new Uint8Array(part.buffer, part.byteOffset, part.byteLength), offset);
    offset += alignOffset(part.byteLength);
  }
  return bytes;
}

function readByteLengths(bytes: Uint8Array, sectionCount: number): number[] {
  const headerWordCount = FIXED_HEADER_WORD_COUNT + sectionCount;
  if (bytes.byteLength < headerWordCount * 4) {
    throw new Error(`Data file of ${bytes.byteLength} bytes is shorter than its header`);
  }
  const [magic, version, storedSectionCount, ...byteLengths] = Array.from(
    new Uint32Array(bytes.buffer, bytes.byteOffset, headerWordCount),
  );
  if (magic !== MAGIC) throw new Error("Data file has an invalid magic number");
  if (version !== DATA_FORMAT_VERSION) {
    throw new Error(`Data file has format version ${version}, expected ${DATA_FORMAT_VERSION}`);
  }
  if (storedSectionCount !== sectionCount) {
    throw new Error(`Data file has ${storedSectionCount} sections, expected ${sectionCount}`);
  }
  return byteLengths;
}

/** `bytes.byteOffset` must be a multiple of 8. Throws on a foreign, outdated or truncated file. */
export function decodeSections<Layout extends SectionLayout>(
  layout: Layout,
  bytes: Uint8Array,
): Sections<Layout> {
  const entries = Object.entries(layout);
  const byteLengths = readByteLengths(bytes, entries.length);
  let offset = alignOffset((FIXED_HEADER_WORD_COUNT + entries.length) * 4);
  const expectedLength = byteLengths.reduce((sum, length) => sum + alignOffset(length), offset);
  if (bytes.byteLength !== expectedLength) {
    throw new Error(`Data file has ${bytes.byteLength} bytes, expected ${expectedLength}`);
  }

  const sections: Record<string, ArraysByType[keyof ArraysByType]> = {};
  entries.forEach(([name, arrayType], index) => {
    const TypedArray = ARRAY_TYPES[arrayType];
    const byteLength = byteLengths[index]!;
    const elementCount = byteLength / TypedArray.BYTES_PER_ELEMENT;
    sections[name] = new TypedArray(
      bytes.buffer as ArrayBuffer,
      bytes.byteOffset + offset,
      elementCount,
    );
    offset += alignOffset(byteLength);
  });
  return sections as Sections<Layout>;
}
