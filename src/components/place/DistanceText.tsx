import type { ReactElement } from "react";
import { AppText } from "@/components/core/AppText";
import { useFormatters } from "@/context/SettingsContext";

export function DistanceText({ distanceM }: { distanceM: number }): ReactElement {
  const { formatDistance } = useFormatters();
  return (
    <AppText preset="captionStrong" color="textSecondary" maxFontSizeMultiplier={1.4}>
      {formatDistance(distanceM)}
    </AppText>
  );
}
