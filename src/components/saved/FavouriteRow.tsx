import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/core/AppText";
import { IconTile } from "@/components/core/IconTile";
import { ListRow } from "@/components/core/ListRow";
import { DistanceText } from "@/components/place/DistanceText";
import { PlaceTypeTile } from "@/components/place/PlaceTypeTile";
import { useFavouriteLookup } from "@/hooks/useFavouriteLookup";
import { useDistanceOrigin } from "@/hooks/useOrigin";
import type { Favourite } from "@/services/favourites/favouritesStore";
import { getPlaceCaveats, getPlaceTitle, joinDetails } from "@/services/places/placeText";
import { getDistanceM } from "@/utils/distance";
import { SwipeToDelete } from "./SwipeToDelete";

const MAX_NOTE_LINE_COUNT = 3;

interface FavouriteRowProps {
  favourite: Favourite;
  onOpen: (favourite: Favourite) => void;
  onDelete: (favourite: Favourite) => void;
}

/** Shows the stored copy of the place at once, and the current data when its lookup ends. */
export const FavouriteRow = memo(function FavouriteRow({
  favourite,
  onOpen,
  onDelete,
}: FavouriteRowProps): ReactElement {
  const { t } = useTranslation();
  const origin = useDistanceOrigin();
  const lookup = useFavouriteLookup(favourite);
  const currentPlace = lookup?.status === "found" ? lookup.place : null;
  const place = currentPlace ?? favourite;
  const note = favourite.note.trim();

  return (
    <SwipeToDelete itemKey={favourite.placeId} onDelete={() => onDelete(favourite)}>
      {(isSwiping) => (
        <ListRow
          title={getPlaceTitle(place, t)}
          subtitle={joinDetails([
            place.name !== "" && t(`placeTypes.${place.type}.name`),
            ...(currentPlace ? getPlaceCaveats(currentPlace, t) : []),
            place.name !== "" && place.nearestTown,
          ])}
          leading={
            lookup?.status === "removed" ? (
              <IconTile icon={MapPinOff} tone="neutral" />
            ) : (
              <PlaceTypeTile type={place.type} />
            )
          }
          trailing={<DistanceText distanceM={getDistanceM(origin.coordinates, place)} />}
          disabled={isSwiping}
          onPress={() => onOpen(favourite)}
          accessibilityActions={[{ name: "delete", label: t("saved.delete") }]}
          onAccessibilityAction={() => onDelete(favourite)}
        >
          {lookup && lookup.status !== "found" && (
            <AppText preset="captionStrong" color="warningText">
              {t(`saved.missing.${lookup.status}`)}
            </AppText>
          )}
          {note !== "" && (
            <AppText preset="caption" color="textSecondary" numberOfLines={MAX_NOTE_LINE_COUNT}>
              {t("saved.quotedNote", { note })}
            </AppText>
          )}
        </ListRow>
      )}
    </SwipeToDelete>
  );
});
