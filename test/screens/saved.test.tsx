import { fireEvent, screen } from "@testing-library/react-native";
import { getCountryFileName } from "@/services/data/dataSource";
import { MAX_FAVOURITE_COUNT } from "@/services/favourites/favouritesStore";
import { BERN, createPlace, MEADOW } from "../fixtures/places";
import { createTestDataSource } from "../support/createTestDataSource";
import {
  createFavourites,
  createFavouritesStorage,
  createNotedFavourite,
  readFavourites,
} from "../support/favouritesStorage";
import { renderApp, type RenderOptions } from "../support/renderApp";

const FAVOURITE = createNotedFavourite(MEADOW, "shady corner");
const MEADOW_ROW = /Hundewiese Musterau/;
const EXPORT_LABEL = "Export saved places as a GPX file";

async function renderSaved(options: RenderOptions = {}) {
  const app = await renderApp({ storage: await createFavouritesStorage([FAVOURITE]), ...options });
  await app.openTab("Saved");
  return app;
}

test.each([
  [BERN, "Distances from your location"],
  [undefined, "Distances from map centre"],
])("with position %j the list says %j", async (position, expected) => {
  await renderSaved({ position });
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("a row opens the place with its note", async () => {
  const { pressButton } = await renderSaved();
  await pressButton(MEADOW_ROW);
  expect(await screen.findByLabelText("Personal note")).toHaveDisplayValue("shady corner");
});

test("an edited note shows in the list after Back", async () => {
  const { pressButton, user } = await renderSaved();
  await pressButton(MEADOW_ROW);
  await user.type(await screen.findByLabelText("Personal note"), "!", { skipBlur: true });
  await pressButton("Back");
  expect(await screen.findByText("“shady corner!”")).toBeOnTheScreen();
});

test("the screen-reader action deletes, and Undo restores the favourite", async () => {
  const { pressButton, storage } = await renderSaved();
  const row = await screen.findByRole("button", { name: MEADOW_ROW });
  expect(row).toHaveProp("accessibilityActions", [{ name: "delete", label: "Delete" }]);
  await fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "delete" } });
  expect(screen.queryByRole("button", { name: MEADOW_ROW })).toBeNull();

  await pressButton("Undo");
  expect(await readFavourites(storage)).toEqual({ [MEADOW.id]: FAVOURITE });
});

test("a place that left the data says what it was and can be deleted", async () => {
  const removedPlace = createPlace("sample-removed", { type: "dogBeach", name: "Alter Strand" });
  const storage = await createFavouritesStorage([createNotedFavourite(removedPlace)]);
  const { pressButton } = await renderSaved({ storage });
  await pressButton(/Alter Strand.*Dog beach.*No longer in data/);
  await pressButton("Delete");
  expect(await readFavourites(storage)).toEqual({});
});

test("a country that fails to load is not called removed, and Retry opens the place", async () => {
  const dataSource = createTestDataSource();
  dataSource.failingFileNames.add(getCountryFileName("details", "CH"));
  const { pressButton } = await renderSaved({ dataSource });
  await pressButton(/Details could not be loaded/);
  await screen.findByRole("button", { name: "Retry" });
  expect(screen.queryByText(/No longer in data/)).toBeNull();

  dataSource.failingFileNames.clear();
  await pressButton("Retry");
  expect(await screen.findByLabelText("Personal note")).toBeOnTheScreen();
});

test("a Retry that fails again keeps the same dialog mounted", async () => {
  const dataSource = createTestDataSource();
  dataSource.failingFileNames.add(getCountryFileName("details", "CH"));
  const { pressButton } = await renderSaved({ dataSource });
  await pressButton(/Details could not be loaded/);
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  await pressButton("Retry");
  expect(retryButton).toBeOnTheScreen();
});

test("a failed storage read is not the empty state, and Retry lists the favourites", async () => {
  const storage = await createFavouritesStorage([FAVOURITE]);
  storage.shouldFail = (_operation, key) => key.startsWith("favourites");
  const { pressButton } = await renderSaved({ storage });
  expect(await screen.findByText(/Your saved places could not be read/)).toBeOnTheScreen();
  expect(screen.queryByText(/No saved places yet/)).toBeNull();

  storage.shouldFail = () => false;
  await pressButton("Retry");
  expect(await screen.findByRole("button", { name: MEADOW_ROW })).toBeOnTheScreen();
});

test("a partly failed read says that the list is incomplete", async () => {
  const storage = await createFavouritesStorage(createFavourites(3));
  const [failingKey] = storage.items.keys();
  storage.shouldFail = (_operation, key) => key === failingKey;
  await renderSaved({ storage });
  expect(await screen.findByText(/Some saved places could not be read/)).toBeOnTheScreen();
});

test("a full list renders only the rows near the viewport", async () => {
  await renderSaved({
    storage: await createFavouritesStorage(createFavourites(MAX_FAVOURITE_COUNT)),
  });
  expect(await screen.findByText("2,000 saved places")).toBeOnTheScreen();
  expect((await screen.findAllByText("No longer in data")).length).toBeLessThan(100);
});

test("Export shares a GPX file with the note", async () => {
  const { pressButton, shareService } = await renderSaved();
  await pressButton(EXPORT_LABEL);
  expect(shareService.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({
      fileName: "dog-park-map.gpx",
      text: expect.stringContaining("<desc>shady corner</desc>"),
    }),
  );
});

test("a failed export shows an error", async () => {
  const { pressButton, shareService } = await renderSaved();
  shareService.shareFile.mockRejectedValue(new Error("Simulated share failure"));
  await pressButton(EXPORT_LABEL);
  expect(await screen.findByText("Could not share.")).toBeOnTheScreen();
});
