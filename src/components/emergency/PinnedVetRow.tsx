import type { ReactElement } from "react";
import { View } from "react-native";
import { CallButton } from "@/components/place/CallButton";
import { VetSummary, type VetSummaryProps } from "./VetSummary";

/** A vet with Call beside it. The button wraps below the text at a large font scale. */
export function PinnedVetRow(props: Omit<VetSummaryProps, "isCompact">): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-2 px-3.5 py-2.5">
      <View className="shrink grow basis-28">
        <VetSummary isCompact {...props} />
      </View>
      <CallButton name={props.name} phoneNumber={props.phoneNumber} />
    </View>
  );
}
