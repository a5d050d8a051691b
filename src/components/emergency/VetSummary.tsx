import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { OpeningStatusText } from "@/components/place/OpeningStatusText";
import { PlaceTypeTile } from "@/components/place/PlaceTypeTile";
import { useCurrentDate } from "@/hooks/useCurrentDate";
import { getOpeningStatus } from "@/services/places/openingStatus";
import type { Place } from "@/types/place";

/** Below this window width, divided by the font scale, the text needs the tile's space. */
const MIN_WIDTH_FOR_TILE = 370;

function VetHours({ place, lineLimit }: { place: Place; lineLimit?: number }): ReactElement {
  const { t } = useTranslation();
  const date = useCurrentDate();
  if (getOpeningStatus(place, date)) return <OpeningStatusText place={place} date={date} />;
  return (
    <AppText preset="caption" color="textMuted" numberOfLines={lineLimit}>
      {place.openingHours ?? t("emergency.vets.hoursUnknown")}
    </AppText>
  );
}

export interface VetSummaryProps {
  name: string;
  details: string;
  phoneNumber: string | null;
  /** The source of the hours. Null omits them. */
  place: Place | null;
  /** Truncates the name and raw hours, to bound the height of a pinned row. */
  isCompact?: boolean;
  onPress?: () => void;
}

/** The text of a vet's row. The row's buttons are its siblings. */
export function VetSummary({
  name,
  details,
  phoneNumber,
  place,
  isCompact = false,
  onPress,
}: VetSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= MIN_WIDTH_FOR_TILE;
  const lineLimit = isCompact ? 1 : undefined;
  return (
    <Pressable
      role={onPress && "button"}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70"
    >
      {isWide && <PlaceTypeTile type="vet" />}
      <View className="flex-1">
        <AppText preset="bodyStrong" numberOfLines={lineLimit}>
          {name}
        </AppText>
        <AppText preset="caption" color="textSecondary">
          {details}
        </AppText>
        {place && <VetHours place={place} lineLimit={lineLimit} />}
        {!phoneNumber && (
          <AppText preset="captionStrong" color="warningText">
            {t("emergency.vets.noPhone")}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}
