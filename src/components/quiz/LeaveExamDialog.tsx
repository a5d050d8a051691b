import LogOut from "lucide-react-native/icons/log-out";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/core/Button";
import { ButtonRow } from "@/components/core/ButtonRow";
import { Dialog } from "@/components/core/Dialog";

interface LeaveExamDialogProps {
  onConfirm: () => void;
  onCancel: () => void;
}

export function LeaveExamDialog({ onConfirm, onCancel }: LeaveExamDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      icon={LogOut}
      tone="warning"
      title={t("quiz.exam.leaveTitle")}
      message={t("quiz.exam.leaveMessage")}
      onDismiss={onCancel}
    >
      <ButtonRow>
        <Button variant="neutral" label={t("quiz.exam.stay")} onPress={onCancel} className="grow" />
        <Button
          variant="danger"
          label={t("quiz.exam.leave")}
          onPress={onConfirm}
          className="grow"
        />
      </ButtonRow>
    </Dialog>
  );
}
