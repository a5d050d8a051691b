import Check from "lucide-react-native/icons/check";
import Languages from "lucide-react-native/icons/languages";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RowGroup } from "@/components/core/Card";
import { Icon } from "@/components/core/Icon";
import { ListRow } from "@/components/core/ListRow";
import { NavigationRow } from "@/components/core/NavigationRow";
import { Sheet } from "@/components/core/Sheet";
import { LANGUAGE_NAMES, LANGUAGES, type Language } from "@/constants/languages";
import { useSettings } from "@/context/SettingsContext";

/** Shows the interface language, and opens a sheet to change it. */
export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { language, setSetting } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectLanguage(option: Language): void {
    setSetting("language", option);
    setIsSheetOpen(false);
  }

  return (
    <>
      <NavigationRow
        icon={Languages}
        title={t("settings.language")}
        subtitle={LANGUAGE_NAMES[language]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t("settings.language")} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={t("settings.language")}>
            <RowGroup>
              {LANGUAGES.map((option) => (
                <ListRow
                  key={option}
                  role="radio"
                  aria-checked={option === language}
                  accessibilityLanguage={option}
                  title={LANGUAGE_NAMES[option]}
                  trailing={option === language && <Icon icon={Check} color="accentText" />}
                  onPress={() => selectLanguage(option)}
                />
              ))}
            </RowGroup>
          </View>
        </Sheet>
      )}
    </>
  );
}
