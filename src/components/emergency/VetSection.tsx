import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SectionTitle } from "@/components/core/SectionTitle";
import { SkeletonRows } from "@/components/core/SkeletonRows";
import { OriginRequest } from "@/components/location/OriginRequest";
import { OriginRow } from "@/components/location/OriginRow";
import { DatasetNotice } from "@/components/place/DatasetNotice";
import type { EmergencyVetsState } from "@/hooks/useEmergencyVets";
import type { Place } from "@/types/place";
import { VetList } from "./VetList";

interface VetSectionProps {
  vets: EmergencyVetsState;
  onOpenPlace: (place: Place) => void;
  onChooseTown: () => void;
}

/** Renders nothing after a failed load, which `PinnedVets` reports at the top of the screen. */
export function VetSection({
  vets,
  onOpenPlace,
  onChooseTown,
}: VetSectionProps): ReactElement | null {
  const { t } = useTranslation();
  if (vets.status === "failed") return null;
  return (
    <View className="gap-2">
      <View>
        <SectionTitle title={t("emergency.vets.title")} />
        {vets.origin && <OriginRow origin={vets.origin} onChooseTown={onChooseTown} />}
      </View>
      {vets.status === "noOrigin" && (
        <OriginRequest title={t("emergency.vets.askForTown")} onChooseTown={onChooseTown} />
      )}
      {vets.status === "loading" && <SkeletonRows />}
      {vets.status === "ready" && (
        <>
          <DatasetNotice />
          <VetList vets={vets} onOpenPlace={onOpenPlace} />
        </>
      )}
    </View>
  );
}
