const textDecoder = new TextDecoder();

/** Concatenated UTF-8 strings. String `i` spans `offsets[i]` to `offsets[i + 1]`. */
export interface StringTable {
  offsets: Uint32Array;
  bytes: Uint8Array;
}

export function buildStringTable(strings: readonly string[]): StringTable {
  const textEncoder = new TextEncoder();
  const encodedStrings = strings.map((text) => textEncoder.encode(text));
  const offsets = new Uint32Array(strings.length + 1);
  encodedStrings.forEach((encoded, index) => {
    offsets[index + 1] = offsets[index]! + encoded.length;
  });
  const bytes = new Uint8Array(offsets[strings.length]!);
  encodedStrings.forEach((encoded, index) => bytes.set(encoded, offsets[index]));
  return { offsets, bytes };
}

export function readString({ offsets, bytes }: StringTable, index: number): string {
  return textDecoder.decode(bytes.subarray(offsets[index], offsets[index + 1]));
}
