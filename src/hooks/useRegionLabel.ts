import type { RegionId } from "@/constants/regions";
import { useSettings } from "@/context/SettingsContext";
import { getRegionLabel, type RegionLabel } from "@/services/rules/regionOptions";

export function useRegionLabel(regionId: RegionId): RegionLabel {
  return getRegionLabel(regionId, useSettings().language);
}
