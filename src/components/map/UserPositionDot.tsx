import type { ReactElement } from "react";
import { View } from "react-native";

export const USER_POSITION_SIZE = 44;

export function UserPositionDot(): ReactElement {
  return (
    <View
      className="items-center justify-center"
      style={{ width: USER_POSITION_SIZE, height: USER_POSITION_SIZE }}
    >
      <View className="absolute inset-0 rounded-full bg-userPosition opacity-20" />
      <View className="h-5 w-5 rounded-full border-[3px] border-onFill bg-userPosition" />
    </View>
  );
}
