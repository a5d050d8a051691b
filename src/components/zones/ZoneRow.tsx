import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/core/AppText";
import { ListRow } from "@/components/core/ListRow";
import { OpeningStatusText } from "@/components/place/OpeningStatusText";
import { PlaceTypeTile } from "@/components/place/PlaceTypeTile";
import { describeCondition } from "@/services/places/conditionText";
import { getPlaceTitle, joinDetails } from "@/services/places/placeText";
import { getLocalTime } from "@/services/time/localTime";
import { getZoneValidity, type ZoneMatch } from "@/services/zones/zoneMatches";
import type { Place } from "@/types/place";

interface ZoneRowProps {
  zone: ZoneMatch;
  date: Date;
  onPress: (place: Place) => void;
}

export function ZoneRow({ zone: { place, isAtEdge }, date, onPress }: ZoneRowProps): ReactElement {
  const { t } = useTranslation();
  const validity = getZoneValidity(place, getLocalTime(date));
  const { conditions } = place.attributes;
  return (
    <ListRow
      title={getPlaceTitle(place, t)}
      subtitle={joinDetails([
        place.name && t(`placeTypes.${place.type}.name`),
        isAtEdge && t("zones.atEdge"),
      ])}
      leading={<PlaceTypeTile type={place.type} isDimmed={validity === "notInForce"} />}
      onPress={() => onPress(place)}
    >
      {conditions && (
        <>
          <AppText preset="caption" color="textSecondary">
            {conditions.map((condition) => describeCondition(condition, t)).join("\n")}
          </AppText>
          <AppText
            preset="captionStrong"
            color={validity === "notInForce" ? "textSecondary" : "warningText"}
          >
            {t(`zones.validity.${validity}`)}
          </AppText>
        </>
      )}
      <OpeningStatusText place={place} date={date} />
    </ListRow>
  );
}
