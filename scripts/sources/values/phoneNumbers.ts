import { parsePhoneNumberFromString } from "libphonenumber-js/max";
import type { CountryCode } from "@/constants/countries";

/**
 * Separators between numbers. A slash counts only after nine digits, since an earlier one ends
 * the area code ("030/555 0123").
 */
const NUMBER_SEPARATOR = /[;,]|(?<=\d)\s+(?=\+)|(?<=(?:\d[ ().-]{0,3}){9})\//;

function countDigits(text: string): number {
  return text.replace(/\D/g, "").length;
}

function parsePhoneNumber(text: string, countryCode: CountryCode): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, countryCode);
  if (!phoneNumber?.isValid()) return null;
  // Without its trunk prefix, a local number's first digits would be read as an area code.
  const lacksTrunkPrefix = countDigits(text) < countDigits(phoneNumber.formatNational());
  return lacksTrunkPrefix && !text.includes("+") ? null : phoneNumber.number;
}

/** Distinct valid numbers of `texts` as E.164, in order. Each text may list several numbers. */
export function parsePhoneNumbers(texts: string[], countryCode: CountryCode): string[] {
  const numbers = texts
    .flatMap((text) => text.split(NUMBER_SEPARATOR))
    .flatMap((text) => parsePhoneNumber(text, countryCode) ?? []);
  return [...new Set(numbers)];
}
