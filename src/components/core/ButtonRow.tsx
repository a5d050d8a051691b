import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

/** Buttons side by side that wrap when their labels do not fit. Give each `className="grow"`. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2.5">{children}</View>;
}
