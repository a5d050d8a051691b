import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

export const DOUBLE_TAP_TIMEOUT_MS = 350;

interface DoubleTapGuardProps {
  /** Changes whenever a tap replaces or moves the controls in `children`. */
  layoutKey: string;
  children: ReactNode;
}

/**
 * Ignores touches for `DOUBLE_TAP_TIMEOUT_MS` after mounting and after `layoutKey` changes, so
 * that the second tap of a double tap cannot press a control that appeared at the same position.
 */
export function DoubleTapGuard({ layoutKey, children }: DoubleTapGuardProps): ReactElement {
  const [enabledKey, setEnabledKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setEnabledKey(layoutKey), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [layoutKey]);

  return (
    // Not collapsable: flattening the view on each change would re-parent its native children.
    <View
      collapsable={false}
      className="flex-1"
      pointerEvents={enabledKey === layoutKey ? "auto" : "none"}
    >
      {children}
    </View>
  );
}
