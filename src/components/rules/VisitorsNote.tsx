import Luggage from "lucide-react-native/icons/luggage";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { Icon } from "@/components/core/Icon";
import type { RuleLanguage } from "@/services/rules/ruleLanguages";

interface VisitorsNoteProps {
  title: string;
  text: string;
  language: RuleLanguage;
}

export function VisitorsNote({ title, text, language }: VisitorsNoteProps): ReactElement {
  return (
    <View className="gap-1 rounded-tile bg-accentSurface p-3">
      <View className="flex-row items-center gap-2">
        <Icon icon={Luggage} color="accentText" size={18} />
        <AppText role="heading" preset="bodyStrong" color="accentText" className="flex-1">
          {title}
        </AppText>
      </View>
      <AppText selectable accessibilityLanguage={language}>
        {text}
      </AppText>
    </View>
  );
}
