import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { Badge } from "@/components/core/Badge";
import { Icon } from "@/components/core/Icon";
import { useSettings } from "@/context/SettingsContext";
import { getBreedNames } from "@/services/rules/breedNames";
import { describeBreedGroup, describeBreedList } from "@/services/rules/factText";
import type { RegionRules } from "@/services/rules/ruleSchema";
import { FactRow } from "./FactRow";

interface BreedListRowProps {
  title: string;
  breeds: RegionRules["breeds"];
}

/** What a breed list means. Where it names breeds, the row expands to show them. */
export function BreedListRow({ title, breeds }: BreedListRowProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useSettings();
  const [isExpanded, setIsExpanded] = useState(false);
  const rowProps = { icon: ListChecks, title, fact: describeBreedList(breeds, t) };
  const list = breeds.value;
  if (list === "unknown" || list.groups.length === 0) return <FactRow {...rowProps} />;

  return (
    <View>
      <FactRow
        {...rowProps}
        aria-expanded={isExpanded}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={18} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View className="gap-3 px-4 pb-4 pt-1">
          {list.groups.map((group, groupIndex) => (
            <View key={groupIndex} className="gap-2">
              <AppText role="heading" preset="captionStrong">
                {describeBreedGroup(group, t)}
              </AppText>
              <View className="flex-row flex-wrap gap-1.5">
                {getBreedNames(group.breedIds, language).map((name) => (
                  <Badge key={name} tone="neutral" label={name} />
                ))}
              </View>
            </View>
          ))}
          {!list.isComplete && (
            <AppText preset="captionStrong" color="warningText">
              {t("rules.breeds.incomplete")}
            </AppText>
          )}
          <AppText preset="caption" color="textMuted">
            {t("rules.breeds.crosses")}
          </AppText>
        </View>
      )}
    </View>
  );
}
