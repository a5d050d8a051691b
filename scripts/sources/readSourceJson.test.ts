import { mkdtempSync, rmSync, truncateSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { MAX_SOURCE_FILE_BYTES, readSourceJson } from "./readSourceJson";

const directory = mkdtempSync(path.join(tmpdir(), "source-json-"));
const filePath = path.join(directory, "source.json");
afterAll(() => rmSync(directory, { recursive: true }));

test("ignores a byte order mark and CRLF line endings", () => {
  writeFileSync(filePath, '\uFEFF{\r\n"name": "Zürich"\r\n}\r\n');
  expect(readSourceJson(filePath)).toEqual({ name: "Zürich" });
});

test.each([
  ["an empty file", " \n", "file is empty"],
  ["an HTML page", "<!DOCTYPE html>", "file contains HTML"],
  ["a truncated file", '{"elements": [', "invalid or truncated JSON"],
  ["Latin-1 text", Buffer.from('"Zürich"', "latin1"), "The encoded data was not valid"],
])("names the file and the cause for %s", (_label, content, cause) => {
  writeFileSync(filePath, content);
  expect(() => readSourceJson(filePath)).toThrow(`${filePath}: ${cause}`);
});

test("names a missing file", () => {
  expect(() => readSourceJson(path.join(directory, "missing.json"))).toThrow(
    /missing.json: ENOENT/,
  );
});

test("rejects a file past the size limit", () => {
  writeFileSync(filePath, "{}");
  truncateSync(filePath, MAX_SOURCE_FILE_BYTES + 1);
  expect(() => readSourceJson(filePath)).toThrow("exceeds the limit of 480 MB");
});
