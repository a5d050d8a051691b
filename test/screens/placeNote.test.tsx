import { act, fireEvent, screen } from "@testing-library/react-native";
import { MAX_FAVOURITE_COUNT } from "@/services/favourites/favouritesStore";
import { createFakeStorage, type FakeStorage } from "../fakes/fakeStorage";
import { MEADOW } from "../fixtures/places";
import {
  createFavourites,
  createFavouritesStorage,
  createNotedFavourite,
  readFavourites,
} from "../support/favouritesStorage";
import { renderApp } from "../support/renderApp";
import { openMeadow } from "../support/savedActions";

const REMOVE_LABEL = "Remove from saved places";

async function renderDetail(storage: FakeStorage = createFakeStorage()) {
  const app = await renderApp({ storage });
  await openMeadow(app);
  return { ...app, noteInput: screen.getByLabelText("Personal note") };
}

async function readNote(storage: FakeStorage): Promise<string | undefined> {
  return (await readFavourites(storage))[MEADOW.id]?.note;
}

test("typing saves the place and the note while the field still has focus", async () => {
  const { user, noteInput, storage } = await renderDetail();
  await user.type(noteInput, "shade", { skipBlur: true });
  expect(screen.getByRole("button", { name: REMOVE_LABEL })).toBeOnTheScreen();
  expect(screen.getByText("5/500")).toBeOnTheScreen();
  expect(await readNote(storage)).toBe("shade");
});

test("pasted text stops at 500 whole emoji", async () => {
  const { user, noteInput } = await renderDetail();
  await user.paste(noteInput, "🐕".repeat(501));
  expect(noteInput).toHaveDisplayValue("🐕".repeat(500));
  expect(screen.getByText("500/500")).toBeOnTheScreen();
});

test("removing a favourite clears its note, and Undo restores it", async () => {
  const storage = await createFavouritesStorage([createNotedFavourite(MEADOW, "old")]);
  const { pressButton, noteInput } = await renderDetail(storage);
  await pressButton(REMOVE_LABEL);
  expect(noteInput).toHaveDisplayValue("");
  await pressButton("Undo");
  expect(noteInput).toHaveDisplayValue("old");
});

test("a store that loads during typing keeps the typed and the stored text", async () => {
  const storage = await createFavouritesStorage([createNotedFavourite(MEADOW, "old")]);
  const { getItem } = storage;
  let finishReads = () => {};
  const readsFinished = new Promise<void>((resolve) => (finishReads = resolve));
  storage.getItem = async (key) => {
    if (key.startsWith("favourites")) await readsFinished;
    return getItem(key);
  };
  const { user, noteInput } = await renderDetail(storage);
  await user.type(noteInput, "ne", { skipBlur: true });
  await act(async () => finishReads());
  expect(noteInput).toHaveDisplayValue("ne");

  await fireEvent.changeText(noteInput, "new");
  await fireEvent(noteInput, "blur");
  expect(noteInput).toHaveDisplayValue("old\nnew");
  expect(await readNote(storage)).toBe("old\nnew");
});

test("a failed write shows an error and keeps the note", async () => {
  const { user, noteInput, storage } = await renderDetail();
  storage.shouldFail = (operation) => operation === "write";
  await user.type(noteInput, "new");
  expect(await screen.findAllByText(/^Could not save/)).not.toHaveLength(0);
  expect(noteInput).toHaveDisplayValue("new");
});

test("at the limit a new favourite is refused with the reason", async () => {
  const storage = await createFavouritesStorage(createFavourites(MAX_FAVOURITE_COUNT));
  const { pressButton, noteInput } = await renderDetail(storage);
  await pressButton("Save place");
  expect(screen.getAllByText(/limit of 2,000 saved places/)).toHaveLength(2);
  expect(noteInput).toHaveProp("readOnly", true);
  expect(await readNote(storage)).toBeUndefined();
});
