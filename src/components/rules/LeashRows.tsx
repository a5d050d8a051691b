import Lasso from "lucide-react-native/icons/lasso";
import Trees from "lucide-react-native/icons/trees";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeForestDuty, describeLeash } from "@/services/rules/factText";
import type { RegionRules } from "@/services/rules/ruleSchema";
import { FactRow } from "./FactRow";

export function LeashRow({ rules }: { rules: RegionRules }): ReactElement {
  const { t } = useTranslation();
  return <FactRow icon={Lasso} title={t("rules.leash.title")} fact={describeLeash(rules, t)} />;
}

export function ForestRow({ rules }: { rules: RegionRules }): ReactElement {
  const { t } = useTranslation();
  return (
    <FactRow icon={Trees} title={t("rules.forest.title")} fact={describeForestDuty(rules, t)} />
  );
}
