import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/core/AppText";
import { useFormatters } from "@/context/SettingsContext";
import { getOpeningStatus } from "@/services/places/openingStatus";
import { describeOpeningStatus } from "@/services/places/openingText";
import type { Place } from "@/types/place";

interface OpeningStatusTextProps {
  place: Place;
  date: Date;
}

/** "Open until 18:00"; renders nothing when the place's hours allow no claim. */
export function OpeningStatusText({ place, date }: OpeningStatusTextProps): ReactElement | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const status = getOpeningStatus(place, date);
  if (!status) return null;
  return (
    <AppText preset="captionStrong" color={status.kind === "closed" ? "dangerText" : "successText"}>
      {describeOpeningStatus(status, t, formatters)}
    </AppText>
  );
}
