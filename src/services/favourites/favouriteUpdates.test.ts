import { MEADOW } from "../../../test/fixtures/places";
import {
  createFavourites,
  createFavouritesStorage,
  createFavouritesStore,
  createNotedFavourite,
  readFavourites,
  SAVED_DATE,
} from "../../../test/support/favouritesStorage";
import {
  MAX_FAVOURITE_COUNT,
  sortFavourites,
  type Favourite,
  type FavouritesStore,
} from "./favouritesStore";
import {
  addFavourite,
  createFavourite,
  hasCapacityFor,
  removeFavourite,
  updateNote,
} from "./favouriteUpdates";
import { MAX_NOTE_LENGTH } from "./noteLength";

const CURRENT_DATE = new Date("2027-01-13T10:00:00Z");

const addMeadow = (store: FavouritesStore) =>
  addFavourite(store, createFavourite(MEADOW, CURRENT_DATE));
const removeMeadow = (store: FavouritesStore) =>
  removeFavourite(store, store.getSnapshot().value[MEADOW.id]!);
const editNote = (previousText: string, nextText: string) => (store: FavouritesStore) =>
  updateNote(store, MEADOW, { previousText, nextText }, CURRENT_DATE);

/** Runs `updates`, with every read failing or none, and returns what storage holds after recovery. */
async function runUpdates(
  stored: Favourite[],
  updates: ((store: FavouritesStore) => Promise<void>)[],
  { isReadFailing = false } = {},
) {
  const storage = await createFavouritesStorage(stored);
  storage.shouldFail = (operation) => isReadFailing && operation === "read";
  const store = createFavouritesStore(storage);
  await store.synchronize();
  for (const applyUpdate of updates) await applyUpdate(store);
  storage.shouldFail = () => false;
  await store.synchronize();
  return readFavourites(storage);
}

test("30 favourites, a failed read and one new favourite give 31", async () => {
  const favourites = await runUpdates(createFavourites(30), [addMeadow], { isReadFailing: true });
  expect(Object.keys(favourites)).toHaveLength(31);
});

test.each([
  ["adding", [addMeadow], "old"],
  ["adding and removing", [addMeadow, removeMeadow], "old"],
  ["typing", [editNote("", "n"), editNote("n", "new")], "old\nnew"],
  ["typing and clearing", [editNote("", "n"), editNote("n", "")], "old"],
  ["typing a suffix of the stored note", [editNote("", "d"), editNote("d", "do")], "old\ndo"],
  ["typing and removing", [editNote("", "new"), removeMeadow], "old\nnew"],
])("after a failed read, %s keeps the stored note", async (_description, updates, expectedNote) => {
  const stored = [createNotedFavourite(MEADOW, "old")];
  const favourites = await runUpdates(stored, updates, { isReadFailing: true });
  expect(favourites[MEADOW.id]).toMatchObject({
    note: expectedNote,
    createdAt: SAVED_DATE.toISOString(),
  });
});

test("a note saves the place with its name, type, town and coordinates", async () => {
  const { name, type, nearestTown, lat, lon } = MEADOW;
  const favourites = await runUpdates([], [editNote("", "shady")]);
  expect(favourites[MEADOW.id]).toMatchObject({ name, type, nearestTown, lat, lon, note: "shady" });
});

test("an edit replaces the note and sets updatedAt", async () => {
  const favourites = await runUpdates(
    [createNotedFavourite(MEADOW, "old\n")],
    [editNote("old\n", "\nnew")],
  );
  expect(favourites[MEADOW.id]).toMatchObject({
    note: "\nnew",
    updatedAt: CURRENT_DATE.toISOString(),
  });
});

test("restoring a favourite that was saved again keeps both notes", async () => {
  const removed = createNotedFavourite(MEADOW, "old");
  const favourites = await runUpdates(
    [removed],
    [removeMeadow, editNote("", "new"), (store) => addFavourite(store, removed)],
  );
  expect(favourites[MEADOW.id]?.note).toBe("new\nold");
});

test("favourites sort newest first", async () => {
  const favourites = await runUpdates(createFavourites(2), [addMeadow]);
  expect(sortFavourites(favourites).map(({ placeId }) => placeId)).toEqual([
    MEADOW.id,
    "sample-0",
    "sample-1",
  ]);
});

describe("at MAX_FAVOURITE_COUNT with the longest emoji notes", () => {
  const stored = createFavourites(MAX_FAVOURITE_COUNT, "🐕".repeat(MAX_NOTE_LENGTH));
  let storage: Awaited<ReturnType<typeof createFavouritesStorage>>;
  beforeAll(async () => {
    storage = await createFavouritesStorage(stored);
  });

  test("values fit Android's limits of 2 MB each and 6 MB in total", () => {
    const byteCounts = [...storage.items.values()].map((text) => Buffer.byteLength(text));
    expect(Math.max(...byteCounts)).toBeLessThan(500_000);
    expect(byteCounts.reduce((total, count) => total + count)).toBeLessThan(5_000_000);
  });

  test("only a stored place has capacity", async () => {
    const favourites = await readFavourites(storage);
    expect(hasCapacityFor(favourites, MEADOW.id)).toBe(false);
    expect(hasCapacityFor(favourites, stored[0]!.placeId)).toBe(true);
  });
});
