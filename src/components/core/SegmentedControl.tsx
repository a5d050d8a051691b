import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { SHADOWS } from "@/constants/theme";
import { AppText } from "./AppText";

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="tablist"
      aria-label={label}
      className="flex-row flex-wrap rounded-sheet bg-inputFill p-1"
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(option.value)}
            className={clsx(
              "min-h-11 min-w-16 grow items-center justify-center rounded-sheet px-2.5 active:opacity-70",
              isSelected && "bg-surface",
            )}
            style={isSelected ? SHADOWS.card : undefined}
          >
            <AppText preset="bodyStrong" color={isSelected ? "accentText" : "textSecondary"}>
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
