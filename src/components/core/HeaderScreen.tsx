import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useBottomInset } from "@/hooks/useBottomInset";
import { GradientHeader, type GradientHeaderProps } from "./GradientHeader";
import { HeaderFrame } from "./HeaderFrame";

interface HeaderScreenProps extends GradientHeaderProps {
  children: ReactNode;
}

/** A scrolling screen of cards under a gradient header, clear of the tab bar and the home bar. */
export function HeaderScreen({ children, ...headerProps }: HeaderScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <HeaderFrame gradient={headerProps.gradient}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset + 16 }}
      >
        <GradientHeader {...headerProps} />
        <View className="grow gap-3 px-4">{children}</View>
      </ScrollView>
    </HeaderFrame>
  );
}
