import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/core/AppText";
import { RowGroup } from "@/components/core/Card";
import { Sheet } from "@/components/core/Sheet";
import { PlaceRow } from "@/components/place/PlaceRow";
import { useDistanceOrigin } from "@/hooks/useOrigin";
import type { Place } from "@/types/place";
import { getDistanceM } from "@/utils/distance";

interface ClusterListSheetProps {
  places: readonly Place[];
  onOpenPlace: (place: Place) => void;
  onClose: () => void;
}

/** The places of a cluster that no zoom separates. */
export function ClusterListSheet({
  places,
  onOpenPlace,
  onClose,
}: ClusterListSheetProps): ReactElement {
  const { t } = useTranslation();
  const origin = useDistanceOrigin();
  return (
    <Sheet title={t("map.placesHere")} onClose={onClose}>
      <AppText preset="caption" color="textMuted" className="px-1">
        {t(`location.distancesFrom.${origin.kind}`)}
      </AppText>
      <RowGroup>
        {places.map((place) => (
          <PlaceRow
            key={place.id}
            place={place}
            distanceM={getDistanceM(origin.coordinates, place)}
            onPress={onOpenPlace}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
