import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { Button } from "@/components/core/Button";
import { ButtonRow } from "@/components/core/ButtonRow";
import { IconButton } from "@/components/core/IconButton";
import { SHADOWS } from "@/constants/theme";
import { useLocation } from "@/context/LocationContext";
import { useSettings } from "@/context/SettingsContext";
import { useLocationRemedy } from "@/hooks/useLocationRemedy";
import { useTheme } from "@/hooks/useTheme";

/**
 * The locate button. Without a position it opens a card with the reason and the next step. That
 * card opens by itself only on the first run, and the system dialog only follows a tap on it.
 */
export function LocateControl({ onLocate }: { onLocate: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, refreshPosition } = useLocation();
  const { hasAnsweredLocationPrompt, setSetting } = useSettings();
  const remedy = useLocationRemedy();
  const [isCardRequested, setIsCardRequested] = useState(false);
  const isFirstPrompt = status === "notAsked" && !hasAnsweredLocationPrompt;

  function closeCard(): void {
    setIsCardRequested(false);
    if (isFirstPrompt) setSetting("hasAnsweredLocationPrompt", true);
  }

  function locateUser(): void {
    onLocate();
    setIsCardRequested(true);
    void refreshPosition();
  }

  if (remedy && (isCardRequested || isFirstPrompt)) {
    return (
      <View
        aria-live="polite"
        // The margin leaves the map's credit and logo visible.
        className="mb-6 gap-3 self-stretch rounded-card bg-surface p-4"
        style={SHADOWS.floating}
      >
        <AppText maxFontSizeMultiplier={1.5}>{remedy.message}</AppText>
        <ButtonRow>
          <Button
            isCompact
            variant="neutral"
            className="grow"
            label={t("location.notNow")}
            onPress={closeCard}
          />
          <Button
            isCompact
            className="grow"
            label={remedy.action.label}
            onPress={() => {
              closeCard();
              onLocate();
              remedy.action.onPress();
            }}
          />
        </ButtonRow>
      </View>
    );
  }
  if (status === "locating") {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t("location.locating")}
        className="h-[52px] w-[52px] items-center justify-center rounded-full bg-surface"
        style={SHADOWS.floating}
      >
        <ActivityIndicator aria-hidden color={colors.accentText} />
      </View>
    );
  }
  const isUnavailable = remedy !== null && status !== "notAsked";
  return (
    <IconButton
      variant="floating"
      icon={isUnavailable ? LocateOff : LocateFixed}
      color="accentText"
      label={t("map.locate")}
      onPress={locateUser}
    />
  );
}
