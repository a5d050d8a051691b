import { Platform } from "react-native";
import type { EdgePadding } from "react-native-maps";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

/**
 * Padding that lifts the provider's logo and legal link above `bottomInset`. The providers centre
 * the camera in the padded area, so the top is padded as much as the bottom.
 * The map is assumed to start at the top edge of the screen.
 */
export function useMapPadding(mapHeight: number, bottomInset: number): EdgePadding {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  if (Platform.OS === "android")
    return { top: bottomInset, bottom: bottomInset, left: 0, right: 0 };

  // On iOS the padding becomes `layoutMargins`, to which UIKit adds the overlapped safe-area insets.
  const bottomOverlap = Math.max(0, mapHeight - (frame.height - insets.bottom));
  const margin = Math.max(bottomInset, insets.top, bottomOverlap);
  return { top: margin - insets.top, bottom: margin - bottomOverlap, left: 0, right: 0 };
}
