import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/core/AppText";
import { SectionTitle } from "@/components/core/SectionTitle";
import { SegmentedControl } from "@/components/core/SegmentedControl";
import { LANGUAGE_NAMES } from "@/constants/languages";
import { useSettings } from "@/context/SettingsContext";
import { getCountryName } from "@/services/regions/regionNames";
import {
  getOfferedLanguages,
  selectRuleLanguage,
  type RuleLanguage,
} from "@/services/rules/ruleLanguages";
import type { NationalRules, RegionRules } from "@/services/rules/ruleSchema";
import { LawCard } from "./LawCard";

interface RuleTextsProps {
  rules: RegionRules;
  nationalRules: NationalRules | null;
}

/** Regional and national law in words, under the switch that sets their language. */
export function RuleTexts({ rules, nationalRules }: RuleTextsProps): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const [chosenLanguage, setChosenLanguage] = useState<RuleLanguage | null>(null);
  const language = selectRuleLanguage(rules.localLanguages, settings.language, chosenLanguage);
  return (
    <>
      <SectionTitle title={t("rules.text.title")} />
      <SegmentedControl
        label={t("rules.text.language")}
        options={getOfferedLanguages(rules.localLanguages).map((value) => ({
          value,
          label: LANGUAGE_NAMES[value],
        }))}
        selectedValue={language}
        onSelect={setChosenLanguage}
      />
      <LawCard rules={rules} language={language} />
      {nationalRules && (
        <>
          <SectionTitle
            title={t("rules.text.nationalTitle", {
              country: getCountryName(nationalRules.countryCode, settings.language),
            })}
          />
          <LawCard rules={nationalRules} language={language} />
        </>
      )}
      <AppText preset="caption" color="textMuted" className="px-1">
        {t("rules.text.origin")}
      </AppText>
    </>
  );
}
