import { readFileSync, statSync } from "node:fs";

const BYTES_PER_MB = 1024 * 1024;

/** A file is parsed as one string, and V8 caps a string at about 512 MB. */
export const MAX_SOURCE_FILE_BYTES = 480 * BYTES_PER_MB;

function readSourceText(filePath: string): string {
  const stats = statSync(filePath);
  if (!stats.isFile()) throw new Error("not a regular file");
  if (stats.size > MAX_SOURCE_FILE_BYTES) {
    throw new Error(`file size exceeds the limit of ${MAX_SOURCE_FILE_BYTES / BYTES_PER_MB} MB`);
  }
  // TextDecoder removes a byte order mark; `fatal` rejects other encodings instead of garbling names.
  return new TextDecoder("utf-8", { fatal: true }).decode(readFileSync(filePath));
}

function parseSourceText(text: string): unknown {
  const firstCharacter = /\S/.exec(text)?.[0];
  if (firstCharacter === undefined) throw new Error("file is empty");
  if (firstCharacter === "<") throw new Error("file contains HTML or XML, expected JSON");
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`invalid or truncated JSON (${(error as Error).message})`, { cause: error });
  }
}

/** Parses a UTF-8 JSON file. Every error message starts with `filePath` and states the cause. */
export function readSourceJson(filePath: string): unknown {
  try {
    return parseSourceText(readSourceText(filePath));
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`, { cause: error });
  }
}
