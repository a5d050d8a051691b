import Constants from "expo-constants";
import Earth from "lucide-react-native/icons/earth";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StackScreenProps } from "@/app/navigation/routes";
import { RowGroup } from "@/components/core/Card";
import { HeaderScreen } from "@/components/core/HeaderScreen";
import { SectionTitle } from "@/components/core/SectionTitle";
import { SkeletonRows } from "@/components/core/SkeletonRows";
import { DatasetNotice } from "@/components/place/DatasetNotice";
import { ContentNotices } from "@/components/settings/ContentNotices";
import { CreditRow } from "@/components/settings/CreditRow";
import { DatasetCounts } from "@/components/settings/DatasetCounts";
import { PlaceSourceList } from "@/components/settings/PlaceSourceList";
import { PrivacyNotices } from "@/components/settings/PrivacyNotices";
import { useManifest } from "@/hooks/useDataFiles";
import { GEOGRAPHY_CREDITS } from "@/services/regions/geographyCredits";

export function AboutScreen({ navigation }: StackScreenProps<"About">): ReactElement {
  const { t } = useTranslation();
  const { data: manifest, isPending } = useManifest();
  const version = Constants.expoConfig?.version;
  return (
    <HeaderScreen
      title={t("settings.about.title")}
      subtitle={version && t("settings.about.version", { version })}
      onBack={navigation.goBack}
    >
      {isPending && <SkeletonRows />}
      {manifest && <DatasetCounts manifest={manifest} />}
      <DatasetNotice />
      <SectionTitle title={t("settings.about.notices")} />
      <ContentNotices />
      <SectionTitle title={t("settings.about.privacy")} />
      <PrivacyNotices />
      <SectionTitle title={t("settings.about.placeSources")} />
      <PlaceSourceList sources={manifest?.sources ?? []} />
      <SectionTitle title={t("settings.about.geographySources")} />
      <RowGroup>
        {GEOGRAPHY_CREDITS.map((source) => (
          <CreditRow key={source.id} icon={Earth} source={source} />
        ))}
      </RowGroup>
    </HeaderScreen>
  );
}
