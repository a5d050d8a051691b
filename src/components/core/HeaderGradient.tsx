import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import { GRADIENTS } from "@/constants/theme";

export type HeaderGradientName = "brand" | "emergency";

interface HeaderGradientProps extends Pick<ViewProps, "style" | "children"> {
  gradient?: HeaderGradientName;
}

export function HeaderGradient({
  gradient = "brand",
  ...props
}: HeaderGradientProps): ReactElement {
  return (
    <LinearGradient
      colors={GRADIENTS[gradient]}
      // The dark end holds behind the header's text, which keeps its contrast.
      locations={[0.35, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      {...props}
    />
  );
}
