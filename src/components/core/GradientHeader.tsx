import ArrowLeft from "lucide-react-native/icons/arrow-left";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII } from "@/constants/theme";
import { AppText } from "./AppText";
import { HeaderGradient, type HeaderGradientName } from "./HeaderGradient";
import { IconButton } from "./IconButton";

/** How far the first card of a screen reaches into the header. */
const CONTENT_OVERLAP = 24;

/** Above the content, where the iOS scroll bounce would split the header from the status bar. */
const OVERSCROLL_STYLE = {
  position: "absolute",
  top: -400,
  height: 400,
  left: 0,
  right: 0,
} as const;

export interface GradientHeaderProps {
  title: string;
  subtitle?: string;
  gradient?: HeaderGradientName;
  onBack?: () => void;
  onOpenSettings?: () => void;
  /** Pass false when the content starts with text and not with a card. */
  isOverlapped?: boolean;
}

export function GradientHeader({
  title,
  subtitle,
  gradient,
  onBack,
  onOpenSettings,
  isOverlapped = true,
}: GradientHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <>
      <HeaderGradient gradient={gradient} style={OVERSCROLL_STYLE} />
      <HeaderGradient
        gradient={gradient}
        style={{
          paddingTop: insets.top + 10,
          paddingBottom: isOverlapped ? CONTENT_OVERLAP + 20 : 20,
          marginBottom: isOverlapped ? -CONTENT_OVERLAP : 12,
          borderBottomLeftRadius: RADII.sheet,
          borderBottomRightRadius: RADII.sheet,
        }}
      >
        <View className="flex-row items-center gap-3 px-5">
          {onBack && (
            <IconButton
              variant="header"
              icon={ArrowLeft}
              label={t("common.back")}
              onPress={onBack}
            />
          )}
          <View className="flex-1">
            <AppText role="heading" preset={onBack ? "title" : "hero"} color="onFill">
              {title}
            </AppText>
            {subtitle ? (
              <AppText preset="captionStrong" color="onFill">
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {onOpenSettings && (
            <IconButton
              variant="header"
              icon={Settings}
              label={t("common.settings")}
              onPress={onOpenSettings}
            />
          )}
        </View>
      </HeaderGradient>
    </>
  );
}
