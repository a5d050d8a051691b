import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { Icon } from "@/components/core/Icon";
import { PLACE_TYPE_ICONS } from "@/components/place/placeTypeIcons";
import { PLACE_TYPE_FILLS, PLACE_TYPE_STROKES, SHADOWS } from "@/constants/theme";
import { QUICK_FILTERS, type QuickFilter } from "@/hooks/useMapFilters";
import { useTheme } from "@/hooks/useTheme";

interface QuickFilterChipsProps {
  selectedFilter: QuickFilter | null;
  onToggle: (quickFilter: QuickFilter) => void;
}

export function QuickFilterChips({
  selectedFilter,
  onToggle,
}: QuickFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="gap-2 px-4 py-1.5"
    >
      {QUICK_FILTERS.map((quickFilter) => {
        const isSelected = quickFilter === selectedFilter;
        const label = t(`map.quickFilters.${quickFilter}`);
        const Glyph = PLACE_TYPE_ICONS[quickFilter];
        return (
          <Pressable
            key={quickFilter}
            role="checkbox"
            aria-label={t("map.showOnly", { name: label })}
            aria-checked={isSelected}
            onPress={() => onToggle(quickFilter)}
            className="min-h-11 justify-center active:opacity-70"
          >
            <View
              className="flex-row items-center gap-1.5 rounded-full px-3.5 py-[9px]"
              style={[
                SHADOWS.marker,
                { backgroundColor: isSelected ? PLACE_TYPE_FILLS[quickFilter] : colors.surface },
              ]}
            >
              <Glyph
                size={16}
                color={isSelected ? colors.onFill : PLACE_TYPE_STROKES[scheme][quickFilter]}
              />
              <AppText preset="captionStrong" color={isSelected ? "onFill" : "textPrimary"}>
                {label}
              </AppText>
              {isSelected && <Icon icon={X} color="onFill" size={14} />}
            </View>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
