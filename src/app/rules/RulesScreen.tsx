import { useFocusEffect } from "@react-navigation/native";
import Route from "lucide-react-native/icons/route";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TabScreenProps } from "@/app/navigation/routes";
import { RowGroup } from "@/components/core/Card";
import { HeaderScreen } from "@/components/core/HeaderScreen";
import { NavigationRow } from "@/components/core/NavigationRow";
import { NoGuaranteeFooter } from "@/components/core/NoGuaranteeFooter";
import { DogCard } from "@/components/rules/DogCard";
import { NeighbourRow } from "@/components/rules/NeighbourRow";
import { RegionCard } from "@/components/rules/RegionCard";
import { RegionRequest } from "@/components/rules/RegionRequest";
import { RegionRulesContent } from "@/components/rules/RegionRulesContent";
import { useLocation } from "@/context/LocationContext";
import { useDetectedRegion } from "@/hooks/useDetectedRegion";

export function RulesScreen({ navigation, route }: TabScreenProps<"Rules">): ReactElement {
  const { t } = useTranslation();
  const { refreshPosition } = useLocation();
  const detection = useDetectedRegion();
  const chosenRegionId = route.params?.regionId;
  const location = !chosenRegionId && detection.status === "located" ? detection : null;
  const regionId = chosenRegionId ?? location?.regionId;

  // The user may have crossed a border since the last fix.
  useFocusEffect(useCallback(() => void refreshPosition(), [refreshPosition]));

  const openRegionPicker = () => navigation.navigate("RegionPicker");
  const openBreedPicker = () => navigation.navigate("BreedPicker");

  function returnToPosition(): void {
    navigation.setParams({ regionId: undefined });
    void refreshPosition();
  }

  const tripCard = (
    <RowGroup>
      <NavigationRow
        icon={Route}
        title={t("rules.trip.plan")}
        subtitle={t("rules.trip.planHint")}
        onPress={() => navigation.navigate("TripPicker")}
      />
    </RowGroup>
  );

  return (
    <HeaderScreen
      title={t("rules.title")}
      subtitle={t("rules.subtitle")}
      onOpenSettings={() => navigation.navigate("Settings")}
    >
      {regionId ? (
        <RegionCard
          regionId={regionId}
          isFromPosition={!chosenRegionId}
          onChooseRegion={openRegionPicker}
          onUseLocation={returnToPosition}
        />
      ) : (
        <RegionRequest detection={detection} onChooseRegion={openRegionPicker} />
      )}
      {location && location.neighbourIds.length > 0 && (
        <RowGroup>
          {location.neighbourIds.map((neighbourId) => (
            <NeighbourRow
              key={neighbourId}
              regionId={neighbourId}
              onPress={() => navigation.navigate("RegionRules", { regionId: neighbourId })}
            />
          ))}
        </RowGroup>
      )}
      {regionId ? (
        <RegionRulesContent regionId={regionId} onChooseBreed={openBreedPicker}>
          {tripCard}
        </RegionRulesContent>
      ) : (
        <>
          <DogCard onChooseBreed={openBreedPicker} />
          {tripCard}
        </>
      )}
      <NoGuaranteeFooter />
    </HeaderScreen>
  );
}
