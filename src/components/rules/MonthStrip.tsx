import { clsx } from "clsx";
import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { TONES } from "@/components/core/tones";
import { useSettings } from "@/context/SettingsContext";
import { useMonthDay } from "@/hooks/useMonthDay";
import { getMonthInitials, isMonthInSeason } from "@/services/rules/seasonState";
import { isInSeason } from "@/services/time/periods";
import type { Season } from "@/types/place";

/** Twelve months with the season tinted and a mark under today's. The card says the same in words. */
export function MonthStrip({ season }: { season: Season }): ReactElement {
  const { language } = useSettings();
  const monthDay = useMonthDay();
  const initials = useMemo(() => getMonthInitials(language), [language]);
  return (
    <View aria-hidden className="flex-row gap-[3px] pt-1.5">
      {initials.map((initial, monthIndex) => {
        const isCurrent = monthIndex + 1 === Number(monthDay.slice(0, 2));
        const monthTone = isMonthInSeason(season, monthIndex + 1) ? TONES.emergency : TONES.neutral;
        const tone = isCurrent && isInSeason(season, monthDay) ? TONES.dangerSolid : monthTone;
        return (
          <View key={monthIndex} className="flex-1 items-center gap-1">
            <View className={clsx("items-center self-stretch rounded-lg py-1.5", tone.background)}>
              <AppText preset="captionStrong" color={tone.foreground} maxFontSizeMultiplier={1.2}>
                {initial}
              </AppText>
            </View>
            {isCurrent && <View className="h-1 w-3 rounded-full bg-textPrimary" />}
          </View>
        );
      })}
    </View>
  );
}
