import { createI18n } from "@/services/i18n/createI18n";
import type { Place } from "@/types/place";
import { createPlace } from "../../../test/fixtures/places";
import { describePlace, getPlaceTitle } from "./placeText";

const { t } = createI18n("en");

test.each<[Partial<Place>, string]>([
  [{ name: "Hundewiese Musterau" }, "Hundewiese Musterau"],
  [{ type: "wasteBags" }, "Waste bags near Bern"],
  [{ type: "wasteBags", nearestTown: null }, "Waste bags"],
])("the title of %j is %p", (fields, expected) => {
  expect(getPlaceTitle(createPlace("sample", fields), t)).toBe(expected);
});

test.each<[string, Partial<Place>, string]>([
  [
    "known attributes, true and false",
    { type: "dogZone", attributes: { fenced: true, lit: false } },
    "An area set aside for dogs. Fenced. Not lit.",
  ],
  [
    "a beach without a known leash rule",
    { type: "dogBeach" },
    "Dogs are allowed here. The leash rule is not known.",
  ],
  [
    "a host that allows dogs outside",
    { type: "dogFriendly", attributes: { subtype: "cafe", outsideOnly: true } },
    "Café. Dogs are allowed outside only.",
  ],
  [
    "an off-leash area with a condition",
    { attributes: { leash: "notRequired", conditions: [{ text: "no @ (Apr-Sep)" }] } },
    "Conditions apply here. Read them before you go.",
  ],
])("description of %s", (_name, fields, expected) => {
  expect(describePlace(createPlace("sample", fields), t)).toBe(expected);
});
