import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/core/Notice";
import type { CountryCode } from "@/constants/countries";
import { useSettings } from "@/context/SettingsContext";
import { getCountryName } from "@/services/regions/regionNames";

const MAX_NAMED_COUNTRY_COUNT = 4;

interface MissingCountriesNoticeProps {
  countryCodes: readonly CountryCode[];
  onRetry: () => unknown;
}

/** Names the countries whose files failed to load; renders nothing when there are none. */
export function MissingCountriesNotice({
  countryCodes,
  onRetry,
}: MissingCountriesNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { language } = useSettings();
  if (countryCodes.length === 0) return null;

  const names = countryCodes
    .slice(0, MAX_NAMED_COUNTRY_COUNT)
    .map((code) => getCountryName(code, language));
  if (countryCodes.length > names.length) names.push("…");
  return (
    <Notice
      icon={TriangleAlert}
      message={t("common.countriesMissing", { countries: names.join(", ") })}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
