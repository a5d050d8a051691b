import { LinearGradient } from "expo-linear-gradient";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { TAB_BAR_HEIGHT, TAB_BUTTON_RISE } from "@/constants/layout";
import { GRADIENTS, SPRING } from "@/constants/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

const RAISED_BUTTON_STYLE = {
  width: 48,
  height: 48,
  borderRadius: 24,
  alignItems: "center",
  justifyContent: "center",
} as const;

interface TabBarButtonProps {
  icon: LucideIcon;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarButton({
  icon,
  label,
  isSelected,
  onPress,
}: TabBarButtonProps): ReactElement {
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className="min-w-14 grow items-center justify-end pb-2 active:opacity-70"
      style={{ height: TAB_BAR_HEIGHT + (isSelected ? TAB_BUTTON_RISE : 0) }}
    >
      {isSelected ? (
        <Animated.View entering={ZoomIn.duration(SPRING.duration / 2)}>
          <View className="rounded-full bg-surface p-1">
            <LinearGradient
              colors={GRADIENTS.raisedButton}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 1 }}
              style={RAISED_BUTTON_STYLE}
            >
              <Icon icon={icon} color="onFill" size={24} />
            </LinearGradient>
          </View>
        </Animated.View>
      ) : (
        <View className="pb-1">
          <Icon icon={icon} color="textMuted" size={23} />
        </View>
      )}
      {/* Five labels share one line, so they keep their size; iOS offers its large content viewer. */}
      <AppText
        preset="tab"
        color={isSelected ? "accentText" : "textMuted"}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {label}
      </AppText>
    </Pressable>
  );
}
