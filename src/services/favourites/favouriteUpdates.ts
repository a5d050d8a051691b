import type { Place } from "@/types/place";
import {
  MAX_FAVOURITE_COUNT,
  type Favourite,
  type Favourites,
  type FavouritesStore,
} from "./favouritesStore";

// After a late or failed read, each update runs again on a stored entry that the user has not
// seen. None of them may drop the note of such an entry.

interface NoteEdit {
  previousText: string;
  nextText: string;
}

export function createFavourite(place: Place, date: Date): Favourite {
  const { id: placeId, name, type, nearestTown, countryCode, lat, lon } = place;
  const timestamp = date.toISOString();
  const placeFields = { placeId, name, type, nearestTown, countryCode, lat, lon };
  return { ...placeFields, note: "", createdAt: timestamp, updatedAt: timestamp };
}

/** False when `placeId` is not a favourite and `MAX_FAVOURITE_COUNT` is reached. */
export function hasCapacityFor(favourites: Favourites, placeId: string): boolean {
  return placeId in favourites || Object.keys(favourites).length < MAX_FAVOURITE_COUNT;
}

function joinNotes(first: string, second: string): string {
  return first && second ? `${first}\n${second}` : first + second;
}

/** Replaces `previousText` at the end of `note`, and keeps any text before it. */
function applyNoteEdit(note: string, { previousText, nextText }: NoteEdit): string {
  const unseenText = note.endsWith(previousText)
    ? note.slice(0, note.length - previousText.length).replace(/\n$/, "")
    : note;
  return joinNotes(unseenText, nextText);
}

/** Adds or restores `favourite`. An existing entry keeps its note, with `favourite.note` appended. */
export function addFavourite(store: FavouritesStore, favourite: Favourite): Promise<void> {
  return store.updateEntry(favourite.placeId, (entry) => {
    if (!entry) return favourite;
    if (entry.note.endsWith(favourite.note)) return entry;
    return { ...entry, note: joinNotes(entry.note, favourite.note) };
  });
}

/** Keeps an entry whose note differs from `favourite.note`, the one that the user saw. */
export function removeFavourite(store: FavouritesStore, favourite: Favourite): Promise<void> {
  return store.updateEntry(favourite.placeId, (entry) =>
    entry?.note === favourite.note ? undefined : entry,
  );
}

/** Adds `place` when it is not a favourite yet. */
export function updateNote(
  store: FavouritesStore,
  place: Place,
  edit: NoteEdit,
  date: Date,
): Promise<void> {
  const favourite = createFavourite(place, date);
  return store.updateEntry(place.id, (entry = favourite) => ({
    ...favourite,
    note: applyNoteEdit(entry.note, edit),
    createdAt: entry.createdAt,
  }));
}
