import { clsx } from "clsx";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { AppText, TEXT_PRESETS } from "@/components/core/AppText";
import { Card } from "@/components/core/Card";
import { Icon } from "@/components/core/Icon";
import { Notice } from "@/components/core/Notice";
import { usePlaceNote, type NoteError } from "@/hooks/usePlaceNote";
import { useTheme } from "@/hooks/useTheme";
import { MAX_FAVOURITE_COUNT } from "@/services/favourites/favouritesStore";
import { getNoteLength, MAX_NOTE_LENGTH } from "@/services/favourites/noteLength";
import type { Place } from "@/types/place";

const ERROR_MESSAGE_KEYS = {
  limitReached: "saved.limitReached",
  writeFailed: "common.saveFailed",
  readFailed: "saved.note.readFailed",
} as const satisfies Record<NoteError, string>;

interface PlaceNoteProps {
  place: Place;
  onFocusChange: (isFocused: boolean) => void;
}

/** Errors show inside the card, because the keyboard covers a toast. */
export function PlaceNote({ place, onFocusChange }: PlaceNoteProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const note = usePlaceNote(place);
  const counter = { length: getNoteLength(note.text), limit: MAX_NOTE_LENGTH };

  return (
    <Card className="gap-2 p-4 pt-3">
      <View className="flex-row items-center gap-2">
        <Icon icon={NotebookPen} color="accentText" size={18} />
        <AppText preset="bodyStrong" className="flex-1">
          {t("saved.note.label")}
        </AppText>
        <AppText
          preset="captionStrong"
          color={counter.length >= MAX_NOTE_LENGTH ? "dangerText" : "textMuted"}
          aria-label={t("saved.note.counterLabel", counter)}
        >
          {t("saved.note.counter", counter)}
        </AppText>
      </View>
      {/* No `maxLength`: it counts UTF-16 code units and can split an emoji. */}
      <TextInput
        multiline
        aria-label={t("saved.note.label")}
        placeholder={t(note.isSaved ? "saved.note.placeholderSaved" : "saved.note.placeholder")}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.brand}
        textAlignVertical="top"
        readOnly={note.error === "limitReached"}
        value={note.text}
        onChangeText={note.changeText}
        onFocus={() => {
          note.startEditing();
          onFocusChange(true);
        }}
        onBlur={() => {
          note.stopEditing();
          onFocusChange(false);
        }}
        className={clsx(
          "max-h-[132px] min-h-[84px] rounded-tile border bg-inputFill px-3 py-2.5 text-textPrimary outline-none",
          note.isEditing ? "border-brand" : "border-inputFill",
        )}
        style={TEXT_PRESETS.input}
      />
      {note.error && (
        <Notice
          icon={TriangleAlert}
          message={t(ERROR_MESSAGE_KEYS[note.error], { limit: MAX_FAVOURITE_COUNT })}
        />
      )}
    </Card>
  );
}
