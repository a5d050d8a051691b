import Database from "lucide-react-native/icons/database";
import Landmark from "lucide-react-native/icons/landmark";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "@/components/core/Card";
import { OSM_CREDIT } from "@/constants/credits";
import { useFormatters } from "@/context/SettingsContext";
import type { ManifestSource } from "@/types/manifest";
import { CreditRow } from "./CreditRow";

export function PlaceSourceList({ sources }: { sources: ManifestSource[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const osmSource = sources.find((source) => source.kind === "osm");
  const officialSources = sources.filter((source) => source.kind === "official");

  function describeDates(dates: ManifestSource["dataDates"]): string {
    if (!dates) return t("settings.about.noDataDate");
    const oldest = formatDate(dates.oldest);
    const newest = formatDate(dates.newest);
    return oldest === newest
      ? t("settings.about.dataDate", { date: newest })
      : t("settings.about.dataDateRange", { oldest, newest });
  }

  function getDetails({ placeCount, dataDates }: ManifestSource): string[] {
    return [t("settings.about.sourcePlaces", { count: placeCount }), describeDates(dataDates)];
  }

  return (
    <RowGroup>
      <CreditRow icon={Database} source={OSM_CREDIT} details={osmSource && getDetails(osmSource)} />
      {officialSources.map((source) => (
        <CreditRow key={source.id} icon={Landmark} source={source} details={getDetails(source)} />
      ))}
    </RowGroup>
  );
}
