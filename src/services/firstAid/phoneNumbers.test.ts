import phoneNumbersJson from "@content/firstAid/phoneNumbers.json";

import { COUNTRY_CODES } from "@/constants/countries";

import { phoneNumbersSchema } from "./firstAidSchema";
import { getEmergencyNumbers, getPoisonLines } from "./phoneNumbers";

test("phoneNumbers.json matches the schema", () => {
  expect(phoneNumbersSchema.safeParse(phoneNumbersJson).error).toBeUndefined();
});

describe("getEmergencyNumbers", () => {
  test("returns a number for all 43 countries", () => {
    expect(COUNTRY_CODES.filter((code) => getEmergencyNumbers(code).length > 0)).toHaveLength(43);
  });

  test.each([
    ["DE", "112"],
    ["CH", "112"],
    ["GB", "999"],
  ] as const)("returns one general number for %s: %s", (countryCode, number) => {
    expect(getEmergencyNumbers(countryCode)).toEqual([{ service: "general", number }]);
  });

  test.each([
    ["BA", "122", "123", "124"],
    ["SM", "113", "115", "118"],
    ["NO", "112", "110", "113"],
  ] as const)("returns one number per service for %s", (countryCode, police, fire, ambulance) => {
    expect(getEmergencyNumbers(countryCode)).toEqual([
      { service: "police", number: police },
      { service: "fire", number: fire },
      { service: "ambulance", number: ambulance },
    ]);
  });

  test("omits 112 only for BA and SM, where it is unlisted, and GB, which uses 999", () => {
    const countryCodes = COUNTRY_CODES.filter((code) =>
      getEmergencyNumbers(code).every(({ number }) => number !== "112"),
    );
    expect(countryCodes).toEqual(["BA", "GB", "SM"]);
  });
});

describe("getPoisonLines", () => {
  test("returns an empty array for every country except FR and GB", () => {
    expect(COUNTRY_CODES.filter((code) => getPoisonLines(code).length > 0)).toEqual(["FR", "GB"]);
  });

  test.each([
    ["GB", ["+44 1202 509000"]],
    ["FR", ["+33 4 78 87 10 40", "+33 2 40 68 77 40"]],
  ] as const)("returns the sourced numbers for %s", (countryCode, expectedNumbers) => {
    expect(getPoisonLines(countryCode).map(({ number }) => number)).toEqual(expectedNumbers);
  });
});
