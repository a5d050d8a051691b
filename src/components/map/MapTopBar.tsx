import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { Icon } from "@/components/core/Icon";
import { IconButton } from "@/components/core/IconButton";
import { SHADOWS } from "@/constants/theme";

interface MapTopBarProps {
  onOpenSearch: () => void;
  onOpenSettings: () => void;
  onOpenFilter: () => void;
}

export function MapTopBar({
  onOpenSearch,
  onOpenSettings,
  onOpenFilter,
}: MapTopBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View pointerEvents="box-none" className="flex-row items-center gap-2.5 px-4">
      <View
        className="flex-1 flex-row items-center rounded-sheet bg-surface pr-1"
        style={SHADOWS.floating}
      >
        <Pressable
          role="button"
          onPress={() => onOpenSearch()}
          className="min-h-[52px] flex-1 flex-row items-center gap-2.5 pl-4 active:opacity-70"
        >
          <Icon icon={Search} color="accentText" />
          <AppText color="textMuted" numberOfLines={1} className="flex-1">
            {t("map.searchPlaceholder")}
          </AppText>
        </Pressable>
        <IconButton
          icon={Settings}
          color="textMuted"
          label={t("common.settings")}
          onPress={onOpenSettings}
        />
      </View>
      <IconButton
        variant="floating"
        icon={SlidersHorizontal}
        label={t("filter.open")}
        onPress={onOpenFilter}
      />
    </View>
  );
}
