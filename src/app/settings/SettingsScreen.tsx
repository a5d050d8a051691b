import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StackScreenProps } from "@/app/navigation/routes";
import { RowGroup } from "@/components/core/Card";
import { HeaderScreen } from "@/components/core/HeaderScreen";
import { NavigationRow } from "@/components/core/NavigationRow";
import { SectionTitle } from "@/components/core/SectionTitle";
import { LanguageRow } from "@/components/settings/LanguageRow";
import { LocationStatusRow } from "@/components/settings/LocationStatusRow";
import { UnitsRow } from "@/components/settings/UnitsRow";

export function SettingsScreen({ navigation }: StackScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation();
  return (
    <HeaderScreen title={t("common.settings")} onBack={navigation.goBack}>
      <RowGroup>
        <LanguageRow />
        <UnitsRow />
      </RowGroup>
      <SectionTitle title={t("settings.location.title")} />
      <RowGroup>
        <LocationStatusRow />
      </RowGroup>
      <SectionTitle title={t("settings.app")} />
      <RowGroup>
        <NavigationRow
          icon={Info}
          title={t("settings.about.title")}
          subtitle={t("settings.about.summary")}
          onPress={() => navigation.navigate("About")}
        />
      </RowGroup>
    </HeaderScreen>
  );
}
