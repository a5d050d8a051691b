import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/core/ListRow";
import { useFormatters } from "@/context/SettingsContext";
import { getPlaceSummary, getPlaceTitle } from "@/services/places/placeText";
import type { Place } from "@/types/place";
import { DistanceText } from "./DistanceText";
import { PlaceTypeTile } from "./PlaceTypeTile";

interface PlaceRowProps {
  place: Place;
  distanceM: number;
  onPress: (place: Place) => void;
}

export function PlaceRow({ place, distanceM, onPress }: PlaceRowProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <ListRow
      title={getPlaceTitle(place, t)}
      subtitle={getPlaceSummary(place, t, formatters)}
      leading={<PlaceTypeTile type={place.type} />}
      trailing={<DistanceText distanceM={distanceM} />}
      onPress={() => onPress(place)}
    />
  );
}
