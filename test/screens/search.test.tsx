import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { TOWN_ZOOM } from "@/services/map/camera";
import { BERN, createPlace, LAUSANNE } from "../fixtures/places";
import { createDeferred } from "../support/createDeferred";
import { createTestDataSource } from "../support/createTestDataSource";
import { renderApp, type RenderOptions } from "../support/renderApp";

const EMPTY_TEXT = "Nothing found – try a town name";

async function renderSearch(options?: RenderOptions) {
  const app = await renderApp(options);
  await app.pressButton("Town, district or place");
  return app;
}

function enterText(text: string, fieldName = "Town, district or place"): Promise<void> {
  return fireEvent.changeText(screen.getByRole("searchbox", { name: fieldName }), text);
}

const findRow = (name: RegExp) => screen.findByRole("button", { name });
const queryRow = (name: RegExp) => screen.queryByRole("button", { name });

/** Reads of `delayedFileName` stay pending until `completeRead` is called. */
function createDelayedDataSource(delayedFileName: string) {
  const source = createTestDataSource();
  const read = createDeferred();
  async function readDataFile(fileName: string): Promise<Uint8Array> {
    if (fileName === delayedFileName) await read.promise;
    return source.readDataFile(fileName);
  }
  return {
    dataSource: { ...source, readDataFile },
    completeRead: () => act(async () => read.resolve()),
  };
}

describe("Search tab", () => {
  test("lists the nearest towns until the text has two characters", async () => {
    await renderSearch({ position: BERN });
    await enterText("L");
    expect(await findRow(/^Muri bei Bern/)).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Nearest towns" })).toBeOnTheScreen();
    expect(screen.getByText("Distances from your location")).toBeOnTheScreen();

    await enterText("La");
    await screen.findByRole("heading", { name: "Towns and districts" });
    expect(queryRow(/^Lausanne\s*Vaud · Switzerland/)).toBeOnTheScreen();
    expect(queryRow(/^Muri bei Bern/)).toBeNull();
  });

  test("a town centres the map", async () => {
    const { map, pressButton } = await renderSearch();
    await enterText("lausanne");
    await pressButton(/^Lausanne/);
    expect(screen.queryByRole("searchbox")).toBeNull();
    expect(map.getCamera()).toEqual({ ...LAUSANNE, zoom: TOWN_ZOOM });
  });

  test("a place opens its detail", async () => {
    const { pressButton } = await renderSearch();
    await enterText("hundewiese");
    await pressButton(/^Hundewiese Musterau/);
    expect(await screen.findByRole("heading", { name: "Hundewiese Musterau" })).toBeOnTheScreen();
  });

  test("a type's name lists the nearest places of that type", async () => {
    await renderSearch({ position: BERN });
    await enterText(" VET ");
    await screen.findByRole("heading", { name: "Nearest: Vets" });
    expect(screen.getAllByRole("button", { name: /Vet · / })[0]).toHaveTextContent(
      /^Praxis Beispiel/,
    );
  });

  test("part of a type's name suggests the type", async () => {
    const { pressButton } = await renderSearch({ position: BERN });
    await enterText("beac");
    await pressButton(/^Dog beaches\s*Show the nearest/);
    expect(await findRow(/^Musterstrand/)).toBeOnTheScreen();
  });

  test("text without a match shows the empty message", async () => {
    await renderSearch();
    await enterText("qqq");
    expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  test("towns show while a place file is pending", async () => {
    const { dataSource, completeRead } = createDelayedDataSource("details_ch.bin");
    await renderSearch({ dataSource });
    await enterText("be");
    await screen.findByRole("heading", { name: "Towns and districts" });
    expect(await screen.findByRole("progressbar")).toBeOnTheScreen();
    expect(queryRow(/^Berlin/)).toBeOnTheScreen();
    expect(queryRow(/^Bello/)).toBeNull();

    await completeRead();
    expect(await findRow(/^Bello/)).toBeOnTheScreen();
  });

  test("a slow result does not replace a newer one", async () => {
    const { dataSource, completeRead } = createDelayedDataSource("details_de.bin");
    await renderSearch({ dataSource });
    await enterText("mustermann");
    await screen.findByRole("progressbar");
    expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
    await enterText("hundewiese");
    await findRow(/^Hundewiese Musterau/);

    await completeRead();
    await waitFor(() => expect(dataSource.readFileNames).toContain("details_de.bin"));
    await expect(screen.findByText("Praxis Mustermann", {}, { timeout: 300 })).rejects.toThrow();
    expect(queryRow(/^Hundewiese Musterau/)).toBeOnTheScreen();
  });

  test.each([
    ["details_de.bin", "Places could not be loaded for: Germany"],
    ["search.bin", "Towns could not be loaded."],
  ])("a failure of %s is not an empty result, and Retry recovers", async (fileName, message) => {
    const dataSource = createTestDataSource();
    dataSource.failingFileNames.add(fileName);
    const { pressButton } = await renderSearch({ dataSource });
    await enterText("mustermann");
    await screen.findByText(message);
    expect(screen.queryByText(EMPTY_TEXT)).toBeNull();

    dataSource.failingFileNames.clear();
    await pressButton("Retry");
    expect(await findRow(/^Praxis Mustermann/)).toBeOnTheScreen();
    expect(screen.queryByText(message)).toBeNull();
  });

  test("a build without places says so, and finds towns", async () => {
    await renderSearch({ dataSource: createTestDataSource([]) });
    await enterText("munich");
    expect(await findRow(/^München/)).toBeOnTheScreen();
    expect(screen.getByText("No place data in this build")).toBeOnTheScreen();
  });
});

describe("Near me tab", () => {
  test("lists the enabled types, nearest first and across borders", async () => {
    const dataSource = createTestDataSource([
      createPlace("water", { name: "Sample water", type: "water" }),
      createPlace("far", { name: "Sample far", lat: 48 }),
      createPlace("near", { name: "Sample near", lat: 47, countryCode: "DE", regionId: "DE-BW" }),
    ]);
    const { openTab } = await renderSearch({ position: BERN, dataSource });
    await openTab("Near me");
    const titles = await screen.findAllByText(/^Sample /);
    expect(titles.map((title) => title.props.children)).toEqual(["Sample near", "Sample far"]);
  });

  test("says when all types are hidden", async () => {
    const { pressButton, openTab } = await renderApp({ position: BERN });
    await pressButton("Filter");
    await pressButton("Hide all");
    await pressButton("Close");
    await pressButton("Town, district or place");
    await openTab("Near me");
    expect(await screen.findByText("No places of the selected types")).toBeOnTheScreen();
  });

  test("without a position it asks for a town, and measures from that town", async () => {
    const { openTab, pressButton } = await renderSearch({ location: "denied" });
    await openTab("Near me");
    await pressButton("Choose a town");
    await enterText("berlin", "Town or district");
    await pressButton(/^Berlin/);
    expect(await screen.findByText("Distances from Berlin")).toBeOnTheScreen();
    expect(await findRow(/^Musterauslauf.*870\sm/)).toBeOnTheScreen();
  });
});

describe("town picker", () => {
  async function renderPickerWithChosenTown(options: RenderOptions) {
    const app = await renderSearch(options);
    await app.openTab("Near me");
    await app.pressButton("Choose a town");
    await app.pressButton(/^Lausanne/);
    await screen.findByText("Distances from Lausanne");
    await app.pressButton("Choose a town");
    return app;
  }

  test.each(["granted", "notAsked"] as const)(
    "with the permission %s, Use my location replaces the chosen town",
    async (location) => {
      const { pressButton } = await renderPickerWithChosenTown({ location });
      await pressButton(/^Use my location/);
      await waitFor(() => expect(screen.queryByLabelText("Town or district")).toBeNull());
      expect(screen.getByText("Distances from your location")).toBeOnTheScreen();
    },
  );

  test("with the permission denied, Use my location opens the settings and keeps the town", async () => {
    const { pressButton, linkService } = await renderPickerWithChosenTown({ location: "denied" });
    await pressButton(/^Use my location/);
    expect(linkService.openSystemSettings).toHaveBeenCalledTimes(1);
    await pressButton("Back");
    expect(await screen.findByText("Distances from Lausanne")).toBeOnTheScreen();
  });
});
