import type { CountryCode } from "@/constants/countries";
import { parsePhoneNumbers } from "./phoneNumbers";

const SWISS_NUMBERS = ["+41315550123", "+41795550124"];

test.each<[string, CountryCode, string[]]>([
  ["+41 31 555 01 23;+41 79 555 01 24", "CH", SWISS_NUMBERS],
  ["+41 31 555 01 23, +41 79 555 01 24", "CH", SWISS_NUMBERS],
  ["+41 31 555 01 23 +41 79 555 01 24", "CH", SWISS_NUMBERS],
  ["031 555 01 23 / 079 555 01 24", "CH", SWISS_NUMBERS],
  ["+41 31 555 01 23;0041 31 555 01 23", "CH", ["+41315550123"]],
  ["+49 (0)30 555 0123", "DE", ["+49305550123"]],
  ["030/555 0123", "DE", ["+49305550123"]],
  ["+49 30 555 0123/24", "DE", ["+49305550123"]],
  ["+49 30 555 0123, 4055501", "DE", ["+49305550123"]],
  ["+49 30 555 0123", "AT", ["+49305550123"]],
  ["06 555 01234", "IT", ["+390655501234"]],
  ["+41 31 555", "CH", []],
  ["none", "CH", []],
])("parses %j in %s as %j", (text, countryCode, expected) => {
  expect(parsePhoneNumbers([text], countryCode)).toEqual(expected);
});
