import type { ReactElement } from "react";
import type { StackScreenProps } from "@/app/navigation/routes";
import { RegionList } from "@/components/rules/RegionList";

export function RegionPickerScreen({ navigation }: StackScreenProps<"RegionPicker">): ReactElement {
  return (
    <RegionList
      onSelect={(regionId) => navigation.popTo("Tabs", { screen: "Rules", params: { regionId } })}
      onBack={navigation.goBack}
    />
  );
}
