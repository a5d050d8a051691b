import { useFocusEffect } from "@react-navigation/native";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TabScreenProps } from "@/app/navigation/routes";
import { HeaderScreen } from "@/components/core/HeaderScreen";
import { EmergencyNumbers } from "@/components/emergency/EmergencyNumbers";
import { FirstAidDisclaimer } from "@/components/emergency/FirstAidDisclaimer";
import { GuideList } from "@/components/emergency/GuideList";
import { MyVetLink } from "@/components/emergency/MyVetLink";
import { PinnedVets } from "@/components/emergency/PinnedVets";
import { StepCards } from "@/components/emergency/StepCards";
import { VetSection } from "@/components/emergency/VetSection";
import { useLocation } from "@/context/LocationContext";
import { useEmergencyVets } from "@/hooks/useEmergencyVets";
import type { FirstAidGuideId } from "@/services/firstAid/firstAidContent";
import type { Place } from "@/types/place";

export function EmergencyScreen({ navigation }: TabScreenProps<"Emergency">): ReactElement {
  const { t } = useTranslation();
  const { status, refreshPosition } = useLocation();
  const vets = useEmergencyVets();
  // Until the new fix arrives, the distances are from the previous one.
  const isPositionStale = vets.origin?.kind === "position" && status !== "ready";
  const staleReasonKey = status === "timedOut" ? "location.timedOut" : "location.locating";

  useFocusEffect(useCallback(() => void refreshPosition(), [refreshPosition]));

  const openGuide = (guideId: FirstAidGuideId) => navigation.navigate("FirstAidGuide", { guideId });
  const openPlace = (place: Place) => navigation.navigate("PlaceDetail", { place });
  const chooseTown = () => navigation.navigate("TownPicker");
  const editMyVet = () => navigation.navigate("MyVet");

  // With no vet in range, the message above the steps refers to these numbers.
  const hasNoVetInRange = vets.status === "ready" && vets.listedVets.length === 0;
  const emergencyNumbers = vets.origin && <EmergencyNumbers origin={vets.origin} />;

  return (
    <HeaderScreen
      gradient="emergency"
      title={t("emergency.title")}
      subtitle={t(isPositionStale ? staleReasonKey : "emergency.subtitle")}
    >
      <PinnedVets
        vets={vets}
        onOpenPlace={openPlace}
        onEditMyVet={editMyVet}
        onChooseTown={chooseTown}
      />
      {hasNoVetInRange && emergencyNumbers}
      <StepCards onOpenCprGuide={() => openGuide("noBreathing")} />
      <FirstAidDisclaimer />
      <VetSection vets={vets} onOpenPlace={openPlace} onChooseTown={chooseTown} />
      {!hasNoVetInRange && emergencyNumbers}
      <MyVetLink onPress={editMyVet} />
      <GuideList onOpenGuide={openGuide} />
    </HeaderScreen>
  );
}
