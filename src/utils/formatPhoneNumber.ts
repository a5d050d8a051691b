import { parsePhoneNumberFromString } from "libphonenumber-js/min";

/** Groups the digits of an international number. Any other number, such as 112, is unchanged. */
export function formatPhoneNumber(phoneNumber: string): string {
  return parsePhoneNumberFromString(phoneNumber)?.formatInternational() ?? phoneNumber;
}
