import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { Dialog } from "./Dialog";

interface ConfirmDialogProps {
  icon: LucideIcon;
  title: string;
  message: string;
  cancelLabel: string;
  confirmLabel: string;
  /** Also called by Android's Back. */
  onCancel: () => void;
  onConfirm: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  cancelLabel,
  confirmLabel,
  onCancel,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog tone="warning" onDismiss={onCancel} {...dialogProps}>
      <ButtonRow>
        <Button variant="neutral" className="grow" label={cancelLabel} onPress={onCancel} />
        <Button variant="danger" className="grow" label={confirmLabel} onPress={onConfirm} />
      </ButtonRow>
    </Dialog>
  );
}
