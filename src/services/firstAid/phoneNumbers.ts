import phoneNumbersJson from "@content/firstAid/phoneNumbers.json";

import type { CountryCode } from "@/constants/countries";

import type { EmergencyNumber, PhoneNumbers, PoisonLine } from "./firstAidSchema";

// A JSON import widens `service` to string. The schema test verifies this type assertion.
const phoneNumbers = phoneNumbersJson as PhoneNumbers;

/** Returns at least one number for people in danger. None of them is a veterinary line. */
export function getEmergencyNumbers(countryCode: CountryCode): readonly EmergencyNumber[] {
  return phoneNumbers.emergencyNumbers[countryCode];
}

/** Returns the sourced animal poison lines, or an empty array. Their opening hours are unknown. */
export function getPoisonLines(countryCode: CountryCode): readonly PoisonLine[] {
  return phoneNumbers.poisonLines[countryCode] ?? [];
}
