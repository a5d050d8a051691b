import { parseWebsite } from "./website";

test.each([
  ["https://example.org/a;b?c=1,2", "https://example.org/a;b?c=1,2"],
  [" HTTP://Example.org ", "http://example.org/"],
  ["www.example.org/vet", "https://www.example.org/vet"],
  ["https://tierärztin.example", "https://xn--tierrztin-y2a.example/"],
  ["https://example.org/a;https://example.org/b", "https://example.org/a"],
  ["https://example.org, www.example.com", "https://example.org/"],
  ["javascript:alert(1)", null],
  ["JavaScript://example.org/%0Aalert(1)", null],
  ["ftp://example.org", null],
  ["info@example.org", null],
  ["https://user@example.org", null],
  ["www.camping les renards.example", null],
  ["unset", null],
])("parses %j as %j", (text, expected) => {
  expect(parseWebsite(text)).toBe(expected);
});
