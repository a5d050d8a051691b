import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./IconButton";
import { SearchField, type SearchFieldProps } from "./SearchField";

interface SearchHeaderProps extends SearchFieldProps {
  onBack: () => void;
}

/** The top of a screen that filters a list: Back and a search field, below the status bar. */
export function SearchHeader({ onBack, ...fieldProps }: SearchHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-row items-center gap-1 pb-3 pl-1.5 pr-4"
      style={{ paddingTop: insets.top + 8 }}
    >
      <IconButton icon={ArrowLeft} label={t("common.back")} onPress={onBack} />
      <View className="flex-1">
        <SearchField {...fieldProps} />
      </View>
    </View>
  );
}
