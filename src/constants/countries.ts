/** ISO 3166-1 alpha-2 codes of the countries that the app covers. */
// prettier-ignore
export const COUNTRY_CODES = [
  "AD", "AL", "AT", "BA", "BE", "BG", "CH", "CY", "CZ", "DE", "DK", "EE", "ES", "FI", "FR",
  "GB", "GR", "HR", "HU", "IE", "IS", "IT", "LI", "LT", "LU", "LV", "MC", "MD", "ME", "MK",
  "MT", "NL", "NO", "PL", "PT", "RO", "RS", "SE", "SI", "SK", "SM", "UA", "XK",
] as const;

export type CountryCode = (typeof COUNTRY_CODES)[number];
