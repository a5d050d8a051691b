import Database from "lucide-react-native/icons/database";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "@/components/core/Card";
import { LinkRow } from "@/components/core/LinkRow";
import type { RegionId } from "@/constants/regions";
import type { Place } from "@/types/place";
import { RegionRulesRow } from "./RegionRulesRow";

interface PlaceLinksProps {
  place: Place;
  onOpenRules: (regionId: RegionId) => void;
}

export function PlaceLinks({ place, onOpenRules }: PlaceLinksProps): ReactElement {
  const { t } = useTranslation();
  const { regionId, sourceKind, sourceUrl } = place;
  return (
    <RowGroup>
      {regionId && <RegionRulesRow regionId={regionId} onPress={onOpenRules} />}
      <LinkRow
        icon={Database}
        title={t(`place.source.${sourceKind}`)}
        subtitle={sourceKind === "osm" ? t("place.sourceOsmHint") : undefined}
        url={sourceUrl}
      />
    </RowGroup>
  );
}
