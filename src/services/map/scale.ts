import { METERS_PER_MILE, METERS_PER_YARD } from "@/services/i18n/formatters";
import type { Units } from "@/services/settings/settingsStore";

/** The longest round distance (1, 2 or 5 times a power of ten) that fits into `maxLengthM`. */
export function getScaleLengthM(maxLengthM: number, units: Units): number {
  const imperialUnitM = maxLengthM >= METERS_PER_MILE / 2 ? METERS_PER_MILE : METERS_PER_YARD;
  const unitM = units === "mi" ? imperialUnitM : 1;
  const powerOfTenM = unitM * 10 ** Math.floor(Math.log10(maxLengthM / unitM));
  return powerOfTenM * ([5, 2].find((factor) => factor * powerOfTenM <= maxLengthM) ?? 1);
}
