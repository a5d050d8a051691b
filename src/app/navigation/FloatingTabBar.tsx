import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { LinearGradient } from "expo-linear-gradient";
import type { LucideIcon } from "lucide-react-native";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Heart from "lucide-react-native/icons/heart";
import MapIcon from "lucide-react-native/icons/map";
import Scale from "lucide-react-native/icons/scale";
import Siren from "lucide-react-native/icons/siren";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TabBarButton } from "@/components/core/TabBarButton";
import { TAB_BAR_CLEARANCE, TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from "@/constants/layout";
import { SHADOWS } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { TabParams } from "./routes";

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Map: MapIcon,
  Rules: Scale,
  Quiz: GraduationCap,
  Emergency: Siren,
  Saved: Heart,
};

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMapSelected = state.routes[state.index]?.name === "Map";
  return (
    <>
      {/* Fades scrolling text out beneath the bar. The map runs to the edge. */}
      {!isMapSelected && (
        <LinearGradient
          pointerEvents="none"
          colors={[`${colors.background}00`, colors.background]}
          locations={[0, 0.5]}
          style={{
            position: "absolute",
            left: 0,
            right: 0,
            bottom: 0,
            height: insets.bottom + TAB_BAR_CLEARANCE,
          }}
        />
      )}
      <View
        role="tablist"
        pointerEvents="box-none"
        className="absolute inset-x-3 flex-row items-end px-1"
        style={{ bottom: insets.bottom + TAB_BAR_MARGIN }}
      >
        <View
          className="absolute inset-x-0 bottom-0 rounded-sheet bg-surface"
          style={[SHADOWS.floating, { height: TAB_BAR_HEIGHT }]}
        />
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          return (
            <TabBarButton
              key={route.key}
              icon={TAB_ICONS[name]}
              label={t(`tabs.${name}`)}
              isSelected={state.index === index}
              onPress={() => navigation.navigate(name, route.params)}
            />
          );
        })}
      </View>
    </>
  );
}
