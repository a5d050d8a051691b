import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/core/Button";
import { ButtonRow } from "@/components/core/ButtonRow";
import { Dialog } from "@/components/core/Dialog";

interface ResetProgressDialogProps {
  onConfirm: () => void;
  onCancel: () => void;
}

export function ResetProgressDialog({
  onConfirm,
  onCancel,
}: ResetProgressDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      icon={RotateCcw}
      tone="warning"
      title={t("quiz.reset.title")}
      message={t("quiz.reset.message")}
      onDismiss={onCancel}
    >
      <ButtonRow>
        <Button variant="neutral" label={t("common.cancel")} onPress={onCancel} className="grow" />
        <Button
          variant="danger"
          label={t("quiz.reset.confirm")}
          onPress={onConfirm}
          className="grow"
        />
      </ButtonRow>
    </Dialog>
  );
}
