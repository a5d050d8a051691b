import Scale from "lucide-react-native/icons/scale";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NavigationRow } from "@/components/core/NavigationRow";
import type { RegionId } from "@/constants/regions";
import { useSettings } from "@/context/SettingsContext";
import { getRegion } from "@/services/regions/regionNames";

interface RegionRulesRowProps {
  regionId: RegionId;
  onPress: (regionId: RegionId) => void;
}

export function RegionRulesRow({ regionId, onPress }: RegionRulesRowProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useSettings();
  return (
    <NavigationRow
      icon={Scale}
      title={t("place.rulesIn", { region: getRegion(regionId).names[language] })}
      subtitle={t("place.rulesHint")}
      onPress={() => onPress(regionId)}
    />
  );
}
