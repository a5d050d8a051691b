import Ruler from "lucide-react-native/icons/ruler";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconTile } from "@/components/core/IconTile";
import { ListRow } from "@/components/core/ListRow";
import { SegmentedControl } from "@/components/core/SegmentedControl";
import { useSettings } from "@/context/SettingsContext";
import type { Units } from "@/services/settings/settingsStore";

const UNIT_OPTIONS: Units[] = ["km", "mi"];

export function UnitsRow(): ReactElement {
  const { t } = useTranslation();
  const { units, setSetting } = useSettings();
  return (
    <>
      <ListRow title={t("settings.units.title")} leading={<IconTile icon={Ruler} />} />
      <View className="px-4 pb-4">
        <SegmentedControl
          label={t("settings.units.title")}
          options={UNIT_OPTIONS.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
          selectedValue={units}
          onSelect={(value) => setSetting("units", value)}
        />
      </View>
    </>
  );
}
