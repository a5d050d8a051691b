/** ISO 3166 codes of the regions with rules. AT, CH and DE are covered by their subdivisions. */
// prettier-ignore
export const REGION_IDS = [
  "AD", "AL", "AT-1", "AT-2", "AT-3", "AT-4", "AT-5", "AT-6", "AT-7", "AT-8",
  "AT-9", "BA", "BE", "BG", "CH-AG", "CH-AI", "CH-AR", "CH-BE", "CH-BL", "CH-BS",
  "CH-FR", "CH-GE", "CH-GL", "CH-GR", "CH-JU", "CH-LU", "CH-NE", "CH-NW", "CH-OW", "CH-SG",
  "CH-SH", "CH-SO", "CH-SZ", "CH-TG", "CH-TI", "CH-UR", "CH-VD", "CH-VS", "CH-ZG", "CH-ZH",
  "CY", "CZ", "DE-BB", "DE-BE", "DE-BW", "DE-BY", "DE-HB", "DE-HE", "DE-HH", "DE-MV",
  "DE-NI", "DE-NW", "DE-RP", "DE-SH", "DE-SL", "DE-SN", "DE-ST", "DE-TH", "DK", "EE",
  "ES", "FI", "FR", "GB", "GB-NIR", "GB-SCT", "GR", "HR", "HU", "IE",
  "IS", "IT", "LI", "LT", "LU", "LV", "MC", "MD", "ME", "MK",
  "MT", "NL", "NO", "PL", "PT", "RO", "RS", "SE", "SI", "SK",
  "SM", "UA", "XK",
] as const;

export type RegionId = (typeof REGION_IDS)[number];
