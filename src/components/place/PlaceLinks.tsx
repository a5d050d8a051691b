import Database from "lucide-react-native/icons/database";
import Scale from "lucide-react-native/icons/scale";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "@/components/core/Card";
import { LinkRow } from "@/components/core/LinkRow";
import { NavigationRow } from "@/components/core/NavigationRow";
import type { RegionId } from "@/constants/regions";
import { useSettings } from "@/context/SettingsContext";
import { getRegion } from "@/services/regions/regionNames";
import type { Place } from "@/types/place";

interface PlaceLinksProps {
  place: Place;
  onOpenRules: (regionId: RegionId) => void;
}

export function PlaceLinks({ place, onOpenRules }: PlaceLinksProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useSettings();
  const { regionId, sourceKind, sourceUrl } = place;
  return (
    <RowGroup>
      {regionId && (
        <NavigationRow
          icon={Scale}
          title={t("place.rulesIn", { region: getRegion(regionId).names[language] })}
          subtitle={t("place.rulesHint")}
          onPress={() => onOpenRules(regionId)}
        />
      )}
      <LinkRow
        icon={Database}
        title={t(`place.source.${sourceKind}`)}
        subtitle={sourceKind === "osm" ? t("place.sourceOsmHint") : undefined}
        url={sourceUrl}
      />
    </RowGroup>
  );
}
