import Clock from "lucide-react-native/icons/clock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { Badge } from "@/components/core/Badge";
import { Notice } from "@/components/core/Notice";
import type { Tone } from "@/components/core/tones";
import { describeCondition } from "@/services/places/conditionText";
import { describePlace, getPlaceCaveats, getPlaceTitle } from "@/services/places/placeText";
import type { Place, PlaceType } from "@/types/place";
import { DatasetNotice } from "./DatasetNotice";
import { PLACE_TYPE_ICONS } from "./placeTypeIcons";

const MAX_LARGE_TITLE_LENGTH = 30;

const TYPE_TONES: Partial<Record<PlaceType, Tone>> = {
  offLeash: "success",
  dogZone: "success",
  vet: "emergency",
  leashZone: "warning",
  wildlifeSanctuary: "warning",
  noDogZone: "danger",
};

export function PlaceHeading({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const title = getPlaceTitle(place, t);
  const caveats = getPlaceCaveats(place, t);
  const tone = TYPE_TONES[place.type] ?? "neutral";
  // The `success` tone applies only when `caveats` is empty.
  const hasSuccessCaveat = tone === "success" && caveats.length > 0;
  return (
    <View className="gap-1.5 px-1">
      <View className="flex-row flex-wrap gap-1.5">
        <Badge
          tone={hasSuccessCaveat ? "neutral" : tone}
          icon={PLACE_TYPE_ICONS[place.type]}
          label={t(`placeTypes.${place.type}.name`)}
        />
        {caveats.map((caveat) => (
          <Badge key={caveat} tone="warning" icon={TriangleAlert} label={caveat} />
        ))}
        <DatasetNotice />
      </View>
      {place.attributes.conditions?.map((condition) => (
        <Notice key={condition.text} icon={Clock} message={describeCondition(condition, t)} />
      ))}
      <AppText role="heading" preset={title.length > MAX_LARGE_TITLE_LENGTH ? "heading" : "title"}>
        {title}
      </AppText>
      <AppText color="textSecondary">{describePlace(place, t)}</AppText>
    </View>
  );
}
