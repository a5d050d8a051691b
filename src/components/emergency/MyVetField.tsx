import { clsx } from "clsx";
import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextInput, View, type TextInputProps } from "react-native";
import { AppText, TEXT_PRESETS } from "@/components/core/AppText";
import { useTheme } from "@/hooks/useTheme";
import {
  MAX_NAME_LENGTH,
  MAX_PHONE_DIGIT_COUNT,
  type MyVetFormError,
  type MyVetFormValues,
} from "@/services/emergency/myVetForm";

const LIMITS = { maxLength: MAX_NAME_LENGTH, maxDigitCount: MAX_PHONE_DIGIT_COUNT };

interface MyVetFieldProps extends TextInputProps {
  name: keyof MyVetFormValues;
  control: Control<MyVetFormValues>;
}

/** A labelled input with its hint, or its error, beneath it. */
export function MyVetField({ name, control, ...inputProps }: MyVetFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ name, control });
  const { ref, value, onChange, onBlur } = field;
  const error = fieldState.error?.message as MyVetFormError | undefined;
  const label = t(`emergency.myVet.${name}`);
  const helpText = error
    ? t(`emergency.myVet.errors.${error}`, LIMITS)
    : t(`emergency.myVet.${name}Hint`, LIMITS);
  return (
    <View className="gap-1.5">
      <AppText preset="bodyStrong">{label}</AppText>
      <TextInput
        ref={ref}
        aria-label={label}
        accessibilityHint={helpText}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        autoCorrect={false}
        // Autofill would offer the user's own name and number.
        autoComplete="off"
        selectionColor={colors.brand}
        className={clsx(
          "min-h-[52px] rounded-tile border bg-inputFill px-3.5 text-textPrimary",
          error ? "border-dangerText" : "border-borderStrong",
        )}
        style={TEXT_PRESETS.input}
        {...inputProps}
      />
      <AppText
        role={error && "alert"}
        preset={error ? "captionStrong" : "caption"}
        color={error ? "dangerText" : "textMuted"}
      >
        {helpText}
      </AppText>
    </View>
  );
}
