import CalendarDays from "lucide-react-native/icons/calendar-days";
import ScrollText from "lucide-react-native/icons/scroll-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { RowGroup } from "@/components/core/Card";
import { LinkRow } from "@/components/core/LinkRow";
import { useFormatters } from "@/context/SettingsContext";
import { describeValidFrom } from "@/services/rules/factText";
import { getRuleText } from "@/services/rules/ruleContent";
import type { RuleLanguage } from "@/services/rules/ruleLanguages";
import type { NationalRules, RegionRules } from "@/services/rules/ruleSchema";
import { FactRow } from "./FactRow";
import { VisitorsNote } from "./VisitorsNote";

interface LawCardProps {
  rules: RegionRules | NationalRules;
  language: RuleLanguage;
}

/** The text of regional or national law, with its statute and dates. */
export function LawCard({ rules, language }: LawCardProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { paragraphs, visitors } = getRuleText(rules, language);
  const { statute } = rules;
  return (
    <RowGroup>
      <View className="gap-3 p-4">
        {paragraphs.map((paragraph) => (
          <AppText key={paragraph} selectable accessibilityLanguage={language}>
            {paragraph}
          </AppText>
        ))}
        <VisitorsNote title={t("rules.text.visitors")} text={visitors} language={language} />
        <AppText preset="caption" color="textMuted">
          {t("rules.statute.checkedOn", { date: formatters.formatDate(rules.checkedOn) })}
        </AppText>
      </View>
      {statute ? (
        <LinkRow
          icon={ScrollText}
          title={statute.title}
          subtitle={statute.source === null ? t("rules.unconfirmed") : undefined}
          url={statute.url}
        />
      ) : (
        <FactRow
          icon={ScrollText}
          title={t("rules.statute.title")}
          fact={{ text: t("rules.unknown"), certainty: "unknown" }}
        />
      )}
      {statute && (
        <FactRow
          icon={CalendarDays}
          title={t("rules.statute.validFrom")}
          fact={describeValidFrom(statute, t, formatters)}
        />
      )}
    </RowGroup>
  );
}
