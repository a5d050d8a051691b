import { useTranslation } from "react-i18next";
import type { RegionId } from "@/constants/regions";
import { useSettings } from "@/context/SettingsContext";
import { getRegionLabel, type RegionLabel } from "@/services/rules/regionOptions";

export function useRegionLabel(regionId: RegionId): RegionLabel {
  const { t } = useTranslation();
  return getRegionLabel(regionId, useSettings().language, t);
}
