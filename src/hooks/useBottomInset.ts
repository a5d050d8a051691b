import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TAB_BAR_CLEARANCE } from "@/constants/layout";

/** Height that the home bar covers, plus the floating tab bar on a tab screen. */
export function useBottomInset(): number {
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + (isTabScreen ? TAB_BAR_CLEARANCE : 0);
}
