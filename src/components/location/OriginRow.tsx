import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { Button } from "@/components/core/Button";
import type { NearbyOrigin } from "@/hooks/useOrigin";

interface OriginRowProps {
  origin: NearbyOrigin;
  onChooseTown: () => void;
}

/** Names the origin of a list's distances, with a button to change it. */
export function OriginRow({ origin, onChooseTown }: OriginRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 pl-1">
      <AppText preset="caption" color="textMuted" className="flex-1">
        {origin.kind === "town"
          ? t("location.distancesFromTown", { town: origin.coordinates.name })
          : t("location.distancesFrom.position")}
      </AppText>
      <Button
        variant="text"
        isCompact
        label={t("common.change")}
        aria-label={t("location.chooseTown")}
        onPress={onChooseTown}
      />
    </View>
  );
}
