import Pencil from "lucide-react-native/icons/pencil";
import { zodResolver } from "@hookform/resolvers/zod";
import { usePreventRemove } from "@react-navigation/native";
import * as Haptics from "expo-haptics";
import Trash from "lucide-react-native/icons/trash-2";
import { useEffect, useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView } from "react-native";
import type { StackScreenProps } from "@/app/navigation/routes";
import { AppText } from "@/components/core/AppText";
import { Button } from "@/components/core/Button";
import { Card } from "@/components/core/Card";
import { ConfirmDialog } from "@/components/core/ConfirmDialog";
import { HeaderScreen } from "@/components/core/HeaderScreen";
import { MyVetField } from "@/components/emergency/MyVetField";
import { useMyVet } from "@/hooks/useMyVet";
import { applyFormValues, myVetFormSchema } from "@/services/emergency/myVetForm";
import { formatPhoneNumber } from "@/utils/formatPhoneNumber";

export function MyVetScreen({ navigation }: StackScreenProps<"MyVet">): ReactElement {
  const { t } = useTranslation();
  const { myVet, saveMyVet, replaceMyVet } = useMyVet();
  const [phase, setPhase] = useState<"editing" | "confirmingDiscard" | "finished">("editing");
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(myVetFormSchema),
    defaultValues: { name: myVet?.name ?? "", phone: formatPhoneNumber(myVet?.phone ?? "") },
  });

  usePreventRemove(formState.isDirty && phase !== "finished", () => setPhase("confirmingDiscard"));
  // Runs after the render that lifts the guard above.
  useEffect(() => {
    if (phase === "finished") navigation.goBack();
  }, [phase, navigation]);

  const submitForm = handleSubmit((values) => {
    saveMyVet(applyFormValues(myVet, values));
    setPhase("finished");
  });

  function removeMyVet(): void {
    void Haptics.impactAsync();
    replaceMyVet(undefined);
    setPhase("finished");
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <HeaderScreen
        gradient="emergency"
        title={t("emergency.myVet.title")}
        subtitle={t("emergency.myVet.purpose")}
        onBack={navigation.goBack}
      >
        <Card className="gap-4 p-4">
          <MyVetField
            name="name"
            control={control}
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus("phone")}
          />
          <MyVetField
            name="phone"
            control={control}
            inputMode="tel"
            returnKeyType="done"
            onSubmitEditing={() => void submitForm()}
          />
          <Button
            variant="emergency"
            label={t("emergency.myVet.save")}
            onPress={() => void submitForm()}
          />
        </Card>
        {myVet && (
          <Button
            variant="text"
            icon={Trash}
            label={t("emergency.myVet.remove")}
            onPress={removeMyVet}
          />
        )}
        <AppText preset="caption" color="textMuted" className="px-4 text-center">
          {t("emergency.myVet.markHint")}
        </AppText>
      </HeaderScreen>
      {phase === "confirmingDiscard" && (
        <ConfirmDialog
          icon={Pencil}
          title={t("emergency.myVet.discard.title")}
          message={t("emergency.myVet.discard.message")}
          cancelLabel={t("emergency.myVet.discard.keep")}
          confirmLabel={t("emergency.myVet.discard.confirm")}
          onCancel={() => setPhase("editing")}
          onConfirm={() => setPhase("finished")}
        />
      )}
    </KeyboardAvoidingView>
  );
}
