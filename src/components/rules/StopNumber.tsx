import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";

/** A region's position in a trip; null draws an empty ring. */
export function StopNumber({ stopNumber }: { stopNumber: number | null }): ReactElement {
  if (stopNumber === null)
    return <View className="h-7 w-7 rounded-full border-2 border-textMuted" />;
  return (
    <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-buttonFill px-1.5">
      <AppText preset="captionStrong" color="onFill">
        {stopNumber}
      </AppText>
    </View>
  );
}
