import { getPhoneUrl } from "@/services/places/placeLinks";
import { applyFormValues, myVetFormSchema } from "./myVetForm";

const VALID_VALUES = { name: "Praxis Beispiel", phone: "+41315550123" };

test.each([
  ["+41 31 555 01 23", "tel:+41315550123"],
  ["0041 31 555 01 23", "tel:+41315550123"],
  ["+41 (0)31 555 01 23", "tel:+41315550123"],
  ["(+41) 31-555-01-23", "tel:+41315550123"],
  ["\u202a+41\u00a031\u2011555\u20110123\u202c", "tel:+41315550123"],
  ["Tel. +41.31.555.01.23\n", "tel:+41315550123"],
  ["＋４１３１５５５０１２３", "tel:+41315550123"],
  [" 031/555 01 23 ", "tel:0315550123"],
  ["(031) 555–0123", "tel:0315550123"],
])("dials %j as %s", (phone, expectedUrl) => {
  expect(getPhoneUrl(myVetFormSchema.parse({ ...VALID_VALUES, phone }).phone)).toBe(expectedUrl);
});

test.each([
  ["name", "  ", "nameMissing"],
  ["name", "x".repeat(81), "nameTooLong"],
  ["phone", "", "phoneMissing"],
  ["phone", "031 555 01 23 ext. 4", "phoneCharacters"],
  ["phone", "*21*0315550123#", "phoneCharacters"],
  ["phone", "031+5550123", "phoneCharacters"],
  ["phone", "123", "phoneTooShort"],
  ["phone", "+41 31 555", "phoneTooShort"],
  ["phone", "031 555 01 23 / 031 555 01 24", "phoneTooLong"],
  ["phone", "+999 555 01 23", "phoneCountryCode"],
])("rejects the %s %j with %s", (fieldName, text, message) => {
  const { error } = myVetFormSchema.safeParse({ ...VALID_VALUES, [fieldName]: text });
  expect(error?.issues).toMatchObject([{ path: [fieldName], message }]);
});

test("collapses the whitespace in a name", () => {
  const { name } = myVetFormSchema.parse({ ...VALID_VALUES, name: " Dr.  Müller\n& Co " });
  expect(name).toBe("Dr. Müller & Co");
});

describe("applyFormValues", () => {
  const place = { id: "sample-vet", lat: 46.9, lon: 7.4 };
  const markedVet = { name: VALID_VALUES.name, phone: null, place };

  test("keeps the marked place when only the phone changes", () => {
    expect(applyFormValues(markedVet, VALID_VALUES)).toEqual({ ...VALID_VALUES, place });
  });

  test("drops the marked place when the name changes", () => {
    const values = { ...VALID_VALUES, name: "Praxis Muster" };
    expect(applyFormValues(markedVet, values)).toEqual(values);
  });
});
