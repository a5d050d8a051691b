import { createRecordByType } from "@/services/places/placeTypes";
import { findMatchingPlaceTypes } from "./matchingPlaceTypes";

const namesByType = {
  ...createRecordByType<string[]>(() => []),
  vet: ["Tierarzt", "Tierärzte"],
  shelterCare: ["Tierheim & Betreuung"],
  dogBeach: ["Dog beach"],
};

describe("findMatchingPlaceTypes", () => {
  it.each([
    [" TIERARZT ", ["vet"]],
    ["tieraerzte", ["vet"]],
    ["tier", ["vet", "shelterCare"]],
    ["betreu", ["shelterCare"]],
    ["beach dog", ["dogBeach"]],
    ["tierarzt müller", []],
    ["arzt", []],
    ["be", []],
    ["", []],
  ])("maps %j to %j", (text, expected) => {
    expect(findMatchingPlaceTypes(text, namesByType)).toEqual(expected);
  });
});
