import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/core/AppText";
import { Button } from "@/components/core/Button";
import { ButtonRow } from "@/components/core/ButtonRow";
import { Dialog } from "@/components/core/Dialog";
import { usePlaceActions } from "@/hooks/usePlaceActions";
import type { MissingPlaceStatus } from "@/services/favourites/favouriteLookup";
import type { Favourite } from "@/services/favourites/favouritesStore";
import { getPlaceTitle, joinDetails } from "@/services/places/placeText";

export interface MissingPlace {
  favourite: Favourite;
  status: MissingPlaceStatus;
}

interface MissingPlaceDialogProps extends MissingPlace {
  onRetry: (favourite: Favourite) => void;
  onDelete: (favourite: Favourite) => void;
  onClose: () => void;
}

/** What is stored about a favourite whose detail screen cannot open, with its whole note. */
export function MissingPlaceDialog({
  favourite,
  status,
  onRetry,
  onDelete,
  onClose,
}: MissingPlaceDialogProps): ReactElement {
  const { t } = useTranslation();
  const { openDirections } = usePlaceActions();

  function closeAndRun(action: (favourite: Favourite) => void): void {
    onClose();
    action(favourite);
  }

  return (
    <Dialog
      icon={MapPinOff}
      tone="warning"
      title={getPlaceTitle(favourite, t)}
      message={joinDetails([t(`placeTypes.${favourite.type}.name`), t(`saved.missing.${status}`)])}
      onDismiss={onClose}
    >
      {favourite.note !== "" && (
        <AppText selectable className="rounded-tile bg-inputFill px-3 py-2.5">
          {favourite.note}
        </AppText>
      )}
      <ButtonRow>
        {status === "failed" && (
          <Button
            className="w-full"
            label={t("common.retry")}
            // Stays open: iOS cannot present the next failure's dialog while this one fades out.
            onPress={() => onRetry(favourite)}
          />
        )}
        <Button
          variant="secondary"
          className="w-full"
          icon={Navigation}
          label={t("place.directions")}
          onPress={() => closeAndRun(openDirections)}
        />
        <Button variant="neutral" className="grow" label={t("common.close")} onPress={onClose} />
        <Button
          variant="danger"
          className="grow"
          label={t("saved.delete")}
          onPress={() => closeAndRun(onDelete)}
        />
      </ButtonRow>
    </Dialog>
  );
}
