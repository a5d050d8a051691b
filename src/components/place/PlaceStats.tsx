import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { Card } from "@/components/core/Card";
import { useFormatters } from "@/context/SettingsContext";
import { useCurrentDate } from "@/hooks/useCurrentDate";
import { useDistanceOrigin } from "@/hooks/useOrigin";
import { getOpeningStatus } from "@/services/places/openingStatus";
import type { Place } from "@/types/place";
import { getDistanceM } from "@/utils/distance";
import { OpeningStatusText } from "./OpeningStatusText";

function Stat({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible className="flex-1 items-center px-2 py-2.5">
      <AppText preset="heading">{value}</AppText>
      <AppText preset="caption" color="textMuted" className="text-center">
        {label}
      </AppText>
    </View>
  );
}

/** Distance with its origin, size, and whether the place is open now. */
export function PlaceStats({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatArea } = useFormatters();
  const origin = useDistanceOrigin();
  const date = useCurrentDate();
  return (
    <Card>
      <View className="flex-row">
        <Stat
          value={formatDistance(getDistanceM(origin.coordinates, place))}
          label={t(`location.from.${origin.kind}`)}
        />
        {place.areaM2 !== null && (
          <>
            <View className="my-3 w-px bg-border" />
            <Stat value={formatArea(place.areaM2)} label={t("place.size")} />
          </>
        )}
      </View>
      {getOpeningStatus(place, date) && (
        <View className="items-center border-t border-border px-4 py-2.5">
          <OpeningStatusText place={place} date={date} />
        </View>
      )}
    </Card>
  );
}
