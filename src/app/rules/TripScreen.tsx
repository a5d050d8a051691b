import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StackScreenProps } from "@/app/navigation/routes";
import { HeaderScreen } from "@/components/core/HeaderScreen";
import { NoGuaranteeFooter } from "@/components/core/NoGuaranteeFooter";
import { DogCard } from "@/components/rules/DogCard";
import { TripStop } from "@/components/rules/TripStop";

export function TripScreen({ navigation, route }: StackScreenProps<"Trip">): ReactElement {
  const { regionIds } = route.params;
  const { t } = useTranslation();
  return (
    <HeaderScreen
      title={t("rules.trip.title")}
      subtitle={t("rules.trip.regionCount", { count: regionIds.length })}
      onBack={navigation.goBack}
    >
      <DogCard onChooseBreed={() => navigation.navigate("BreedPicker")} />
      {regionIds.map((regionId, index) => (
        <TripStop
          key={regionId}
          regionId={regionId}
          stopNumber={index + 1}
          onOpenRules={() => navigation.navigate("RegionRules", { regionId })}
        />
      ))}
      <NoGuaranteeFooter />
    </HeaderScreen>
  );
}
