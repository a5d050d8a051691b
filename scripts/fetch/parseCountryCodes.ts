import { COUNTRY_CODES, type CountryCode } from "@/constants/countries";

/** Parses "all" or codes separated by commas, semicolons or spaces, in any case. */
export function parseCountryCodes(text: string): CountryCode[] {
  const tokens = text
    .toUpperCase()
    .split(/[\s,;]+/)
    .filter(Boolean);
  if (tokens.length === 0) {
    throw new Error('--countries is required: country codes such as CH,LI, or "all"');
  }
  const unknownTokens = tokens.filter(
    (token) => token !== "ALL" && !COUNTRY_CODES.some((code) => code === token),
  );
  if (unknownTokens.length > 0) {
    throw new Error(
      `unknown country code ${unknownTokens.join(", ")}; expected "all" or ${COUNTRY_CODES.join(", ")}`,
    );
  }
  return COUNTRY_CODES.filter((code) => tokens.includes(code) || tokens.includes("ALL"));
}
