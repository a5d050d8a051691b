import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HeaderGradient, type HeaderGradientName } from "./HeaderGradient";

interface HeaderFrameProps {
  gradient?: HeaderGradientName;
  /** A scroll view or list that starts with a `GradientHeader`. */
  children: ReactNode;
}

/** Keeps the gradient behind the status bar while the header scrolls away. */
export function HeaderFrame({ gradient, children }: HeaderFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View className="flex-1 bg-background">
      {isFocused && <StatusBar style="light" />}
      {children}
      <HeaderGradient
        gradient={gradient}
        style={{ position: "absolute", top: 0, left: 0, right: 0, height: insets.top }}
      />
    </View>
  );
}
