import type { ReactElement } from "react";
import type { StackScreenProps } from "@/app/navigation/routes";
import { HeaderScreen } from "@/components/core/HeaderScreen";
import { NoGuaranteeFooter } from "@/components/core/NoGuaranteeFooter";
import { RegionRulesContent } from "@/components/rules/RegionRulesContent";
import { useRegionLabel } from "@/hooks/useRegionLabel";

export function RegionRulesScreen({
  navigation,
  route,
}: StackScreenProps<"RegionRules">): ReactElement {
  const { regionId } = route.params;
  const { name, countryName } = useRegionLabel(regionId);
  return (
    <HeaderScreen title={name} subtitle={countryName ?? undefined} onBack={navigation.goBack}>
      <RegionRulesContent
        regionId={regionId}
        onChooseBreed={() => navigation.navigate("BreedPicker")}
      />
      <NoGuaranteeFooter />
    </HeaderScreen>
  );
}
