import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { TEXT_PRESETS } from "./AppText";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

export interface SearchFieldProps {
  /** Both the placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  maxLength?: number;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="min-h-[52px] flex-row items-center gap-2.5 rounded-sheet bg-inputFill pl-4 pr-1">
      <Icon icon={Search} color="accentText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.brand}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        className="min-h-11 min-w-0 flex-1 text-textPrimary outline-none"
        style={TEXT_PRESETS.input}
        {...props}
      />
      {props.value !== "" && (
        <IconButton
          icon={X}
          color="textMuted"
          label={t("common.clear")}
          onPress={() => props.onChangeText("")}
        />
      )}
    </View>
  );
}
