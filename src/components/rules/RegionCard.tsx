import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/core/Button";
import { RowGroup } from "@/components/core/Card";
import type { RegionId } from "@/constants/regions";
import { useRegionLabel } from "@/hooks/useRegionLabel";
import { ChangeRow } from "./ChangeRow";

interface RegionCardProps {
  regionId: RegionId;
  isFromPosition: boolean;
  onChooseRegion: () => void;
  onUseLocation: () => void;
}

/** Names `regionId`. Unless `isFromPosition`, adds a button that calls `onUseLocation`. */
export function RegionCard({
  regionId,
  isFromPosition,
  onChooseRegion,
  onUseLocation,
}: RegionCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, countryName } = useRegionLabel(regionId);
  const positionSubtitle = countryName
    ? t("rules.region.countryFromLocation", { country: countryName })
    : t("rules.region.fromLocation");
  return (
    <RowGroup>
      <ChangeRow
        icon={MapPin}
        title={name}
        subtitle={isFromPosition ? positionSubtitle : countryName}
        changeLabel={t("rules.region.change")}
        onChange={onChooseRegion}
      />
      {!isFromPosition && (
        <Button
          variant="text"
          isCompact
          icon={LocateFixed}
          label={t("location.use")}
          onPress={onUseLocation}
        />
      )}
    </RowGroup>
  );
}
