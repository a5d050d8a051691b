import { useRef, useState } from "react";
import { useDependencies } from "@/context/DependenciesContext";
import { useStore } from "@/context/StorageContext";
import { FAVOURITES_STORE } from "@/services/favourites/favouritesStore";
import { hasCapacityFor, updateNote } from "@/services/favourites/favouriteUpdates";
import { limitNoteLength } from "@/services/favourites/noteLength";
import type { Place } from "@/types/place";

export type NoteError = "limitReached" | "writeFailed" | "readFailed";

interface PlaceNoteState {
  text: string;
  isSaved: boolean;
  isEditing: boolean;
  error: NoteError | null;
  startEditing: () => void;
  changeText: (text: string) => void;
  stopEditing: () => void;
}

/**
 * Saves every keystroke, so leaving the screen or the app loses nothing. While editing, `text` is
 * a draft: a stored note that loads late does not replace it, and shows when editing stops.
 */
export function usePlaceNote(place: Place): PlaceNoteState {
  const { getCurrentDate } = useDependencies();
  const { value: favourites, status, hasWriteError, store } = useStore(FAVOURITES_STORE);
  const favourite = favourites[place.id];
  const storedText = favourite?.note ?? "";
  const [draft, setDraft] = useState<string | null>(null);
  // Several change events can arrive before the next render.
  const draftRef = useRef(draft);

  function updateDraft(nextDraft: string | null): void {
    draftRef.current = nextDraft;
    setDraft(nextDraft);
  }

  function changeText(typedText: string): void {
    const previousText = draftRef.current ?? storedText;
    const nextText = limitNoteLength(previousText, typedText);
    updateDraft(nextText);
    void updateNote(store, place, { previousText, nextText }, getCurrentDate());
  }

  function getError(): NoteError | null {
    if (!hasCapacityFor(favourites, place.id)) return "limitReached";
    if (hasWriteError) return "writeFailed";
    return status === "readFailed" && !favourite ? "readFailed" : null;
  }

  return {
    text: draft ?? storedText,
    isSaved: favourite !== undefined,
    isEditing: draft !== null,
    error: getError(),
    startEditing: () => updateDraft(storedText),
    changeText,
    stopEditing: () => updateDraft(null),
  };
}
