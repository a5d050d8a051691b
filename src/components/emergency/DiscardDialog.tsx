import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/core/Button";
import { ButtonRow } from "@/components/core/ButtonRow";
import { Dialog } from "@/components/core/Dialog";

interface DiscardDialogProps {
  onKeep: () => void;
  onDiscard: () => void;
}

export function DiscardDialog({ onKeep, onDiscard }: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      icon={Pencil}
      tone="warning"
      title={t("emergency.myVet.discard.title")}
      message={t("emergency.myVet.discard.message")}
      onDismiss={onKeep}
    >
      <ButtonRow>
        <Button
          variant="neutral"
          className="grow"
          label={t("emergency.myVet.discard.keep")}
          onPress={onKeep}
        />
        <Button
          variant="danger"
          className="grow"
          label={t("emergency.myVet.discard.confirm")}
          onPress={onDiscard}
        />
      </ButtonRow>
    </Dialog>
  );
}
