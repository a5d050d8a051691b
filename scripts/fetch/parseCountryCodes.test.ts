import { COUNTRY_CODES } from "@/constants/countries";
import { parseCountryCodes } from "./parseCountryCodes";

test.each(["CH,LI", " ch, Li ", "li ch", "CH;LI,CH,"])("parses %j", (text) => {
  expect(parseCountryCodes(text)).toEqual(["CH", "LI"]);
});

test("expands all", () => {
  expect(parseCountryCodes("All")).toEqual(COUNTRY_CODES);
});

test.each([
  ["CH,uk", "unknown country code UK"],
  [" , ", "--countries is required"],
])("rejects %j", (text, message) => {
  expect(() => parseCountryCodes(text)).toThrow(message);
});
