import Milestone from "lucide-react-native/icons/milestone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NavigationRow } from "@/components/core/NavigationRow";
import type { RegionId } from "@/constants/regions";
import { useRegionLabel } from "@/hooks/useRegionLabel";

interface NeighbourRowProps {
  regionId: RegionId;
  onPress: () => void;
}

export function NeighbourRow({ regionId, onPress }: NeighbourRowProps): ReactElement {
  const { t } = useTranslation();
  const { name } = useRegionLabel(regionId);
  return (
    <NavigationRow
      icon={Milestone}
      tone="warning"
      title={t("rules.region.nearBorder", { region: name })}
      subtitle={t("rules.region.nearBorderHint")}
      onPress={onPress}
    />
  );
}
