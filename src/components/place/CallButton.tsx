import Phone from "lucide-react-native/icons/phone";
import PhoneOff from "lucide-react-native/icons/phone-off";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/core/AppText";
import { Button } from "@/components/core/Button";
import { Dialog } from "@/components/core/Dialog";
import { useDependencies } from "@/context/DependenciesContext";
import { getPhoneUrl } from "@/services/places/placeLinks";
import { formatPhoneNumber } from "@/utils/formatPhoneNumber";

interface CallButtonProps {
  /** Who is called, for the accessible name. */
  name: string;
  /** Null disables the button. */
  phoneNumber: string | null;
  className?: string;
}

/** Opens the dialler, and shows the number large when the device has none. */
export function CallButton({ name, phoneNumber, className }: CallButtonProps): ReactElement {
  const { t } = useTranslation();
  const { linkService } = useDependencies();
  const [failedNumber, setFailedNumber] = useState<string | null>(null);
  const closeDialog = () => setFailedNumber(null);

  function dialNumber(): void {
    if (phoneNumber)
      linkService.openUrl(getPhoneUrl(phoneNumber)).catch(() => setFailedNumber(phoneNumber));
  }

  return (
    <>
      <Button
        isCompact
        variant="success"
        icon={phoneNumber ? Phone : PhoneOff}
        label={t("call.button")}
        aria-label={t("call.buttonLabel", { name })}
        disabled={!phoneNumber}
        onPress={dialNumber}
        className={className}
      />
      {failedNumber && (
        <Dialog
          icon={PhoneOff}
          tone="warning"
          title={t("call.failedTitle")}
          message={t("call.failedMessage")}
          onDismiss={closeDialog}
        >
          <AppText
            selectable
            numberOfLines={1}
            adjustsFontSizeToFit
            preset="hero"
            className="text-center"
          >
            {formatPhoneNumber(failedNumber)}
          </AppText>
          <Button variant="neutral" label={t("common.close")} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
