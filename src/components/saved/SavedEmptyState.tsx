import Dog from "lucide-react-native/icons/dog";
import Heart from "lucide-react-native/icons/heart";
import MapIcon from "lucide-react-native/icons/map";
import PawPrint from "lucide-react-native/icons/paw-print";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { Button } from "@/components/core/Button";
import { Icon } from "@/components/core/Icon";

export function SavedEmptyState({ onExploreMap }: { onExploreMap: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center gap-5 px-6 py-2">
      <View
        aria-hidden
        className="h-40 w-40 items-center justify-center rounded-full bg-accentSurface"
      >
        <Icon icon={Dog} color="accentText" size={84} />
        <View className="absolute -left-1 top-4 -rotate-12 opacity-60">
          <Icon isFilled icon={PawPrint} color="brand" size={28} />
        </View>
        <View className="absolute right-0 top-1 rotate-12">
          <Icon isFilled icon={Heart} color="brand" size={34} />
        </View>
      </View>
      <AppText preset="lead" className="text-center">
        {t("saved.empty")}
      </AppText>
      <Button
        className="self-stretch"
        icon={MapIcon}
        label={t("saved.exploreMap")}
        onPress={() => onExploreMap()}
      />
    </View>
  );
}
