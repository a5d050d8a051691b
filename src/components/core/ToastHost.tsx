import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TAB_BAR_CLEARANCE } from "@/constants/layout";
import { SHADOWS } from "@/constants/theme";
import { useCurrentToast, useShowToast } from "@/context/ToastContext";
import { AppText } from "./AppText";

export function ToastHost(): ReactElement | null {
  const toast = useCurrentToast();
  const showToast = useShowToast();
  const insets = useSafeAreaInsets();
  if (!toast) return null;

  const { message, action } = toast;
  return (
    <View
      role="alert"
      className="absolute inset-x-4 min-h-[52px] flex-row items-center rounded-card bg-toast pl-4 pr-1"
      style={[SHADOWS.floating, { bottom: insets.bottom + TAB_BAR_CLEARANCE + 8 }]}
    >
      <AppText color="onFill" className="flex-1 py-3 pr-3">
        {message}
      </AppText>
      {action && (
        <Pressable
          role="button"
          onPress={() => {
            showToast(null);
            action.onPress();
          }}
          className="min-h-11 justify-center px-3 active:opacity-70"
        >
          <AppText preset="button" color="toastAction">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}
