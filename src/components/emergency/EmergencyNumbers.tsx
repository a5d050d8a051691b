import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { RowGroup } from "@/components/core/Card";
import { ListRow } from "@/components/core/ListRow";
import { Notice } from "@/components/core/Notice";
import { SectionTitle } from "@/components/core/SectionTitle";
import { CallButton } from "@/components/place/CallButton";
import type { CountryCode } from "@/constants/countries";
import { useSettings } from "@/context/SettingsContext";
import { useRegionIndex } from "@/hooks/useDataFiles";
import type { NearbyOrigin } from "@/hooks/useOrigin";
import { getEmergencyNumbers, getPoisonLines } from "@/services/firstAid/phoneNumbers";
import { joinDetails } from "@/services/places/placeText";
import { getCountryName } from "@/services/regions/regionNames";

function CountryNumbers({ countryCode }: { countryCode: CountryCode }): ReactElement {
  const { t } = useTranslation();
  const { language } = useSettings();
  const lines = [
    ...getPoisonLines(countryCode).map(({ name, number }) => ({
      name,
      number,
      purpose: t("emergency.numbers.poisonLine"),
    })),
    ...getEmergencyNumbers(countryCode).map(({ service, number }) => ({
      name: t(`emergency.numbers.services.${service}`),
      number,
      purpose: t("emergency.numbers.forPeople"),
    })),
  ];
  return (
    <>
      <SectionTitle
        title={t("emergency.numbers.title", { country: getCountryName(countryCode, language) })}
      />
      <RowGroup>
        {lines.map(({ name, number, purpose }) => (
          <View key={name}>
            <ListRow
              title={joinDetails([name, number.replace(/ /g, "\u00a0")])}
              trailing={<CallButton name={`${name} ${number}`} phoneNumber={number} />}
            />
            <AppText preset="caption" color="textMuted" className="-mt-1 px-4 pb-3">
              {purpose}
            </AppText>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

/** The poison lines and emergency numbers of the origin's country. It never guesses a country. */
export function EmergencyNumbers({ origin }: { origin: NearbyOrigin }): ReactElement | null {
  const { t } = useTranslation();
  const { data: regionIndex, isError, refetch } = useRegionIndex();
  const location =
    origin.kind === "town"
      ? origin.coordinates
      : regionIndex?.locateCoordinates(origin.coordinates);

  if (location) return <CountryNumbers countryCode={location.countryCode} />;
  if (regionIndex)
    return <Notice icon={Info} tone="neutral" message={t("emergency.numbers.notCovered")} />;
  if (!isError) return null;
  return (
    <Notice
      icon={TriangleAlert}
      message={t("emergency.numbers.failed")}
      action={{ label: t("common.retry"), onPress: refetch }}
    />
  );
}
