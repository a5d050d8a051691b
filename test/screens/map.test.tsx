import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { EUROPE_CAMERA } from "@/services/map/camera";
import { BERN, createPlace } from "../fixtures/places";
import { createTestDataSource } from "../support/createTestDataSource";
import { renderApp } from "../support/renderApp";

const CONNECTION_NOTICE = "Map background needs a connection";

describe("camera", () => {
  test("starts on Europe without a position", async () => {
    const { map } = await renderApp();

    expect(map.getCamera()).toEqual(EUROPE_CAMERA);
  });

  test("moves to the position", async () => {
    const { map } = await renderApp({ position: BERN });

    await waitFor(() => expect(map.getCamera()).toMatchObject(BERN));
  });
});

describe("loading", () => {
  test("startup reads no country's details", async () => {
    const { dataSource } = await renderApp({ position: BERN });
    await screen.findAllByRole("button", { name: "Vet" });

    expect(dataSource.readFileNames.filter((name) => name.startsWith("details"))).toEqual([]);
  });

  test("a country that fails is named while the others show, and Retry loads it", async () => {
    const dataSource = createTestDataSource();
    dataSource.failingFileNames.add("points_ch.bin");
    const { pressButton } = await renderApp({ dataSource });

    expect(
      await screen.findByText("Places could not be loaded for: Switzerland"),
    ).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "2 places" })).toBeOnTheScreen();

    dataSource.failingFileNames.clear();
    await pressButton("Retry");
    expect(await screen.findByRole("button", { name: "14 places" })).toBeOnTheScreen();
  });

  test("counts are unknown, not zero, while a country in view is missing", async () => {
    const dataSource = createTestDataSource();
    dataSource.failingFileNames.add("points_ch.bin");
    const { pressButton } = await renderApp({ dataSource });
    await pressButton("Filter");

    expect(await screen.findAllByRole("switch", { name: /Count not known/ })).toHaveLength(12);
  });

  test("a build without places says so", async () => {
    await renderApp({ dataSource: createTestDataSource([]) });

    expect(await screen.findByText("No place data in this build")).toBeOnTheScreen();
  });
});

describe("background", () => {
  test("failed tiles show the notice while markers still draw", async () => {
    const { map } = await renderApp({ position: BERN });
    await map.failTiles();

    expect(screen.getByText(CONNECTION_NOTICE)).toBeOnTheScreen();
    expect(await screen.findAllByRole("button", { name: "Vet" })).not.toHaveLength(0);
  });

  test("without a connection the offline map draws the markers", async () => {
    await renderApp({ isOnline: false });

    expect(await screen.findByRole("button", { name: "14 places" })).toBeOnTheScreen();
    expect(screen.getByText(CONNECTION_NOTICE)).toBeOnTheScreen();
    expect(screen.queryByTestId("providerMap")).toBeNull();
  });

  test("the provider's map returns at the same camera with the connection", async () => {
    const { map, setOnline, pressButton } = await renderApp();
    await map.moveCamera({ ...BERN, zoom: 12 });
    await setOnline(false);
    await pressButton("Offline map");
    expect(screen.queryByTestId("providerMap")).toBeNull();

    await setOnline(true);

    expect(screen.getByTestId("providerMap")).toBeOnTheScreen();
    expect(map.getProps().initialCamera).toEqual({ ...BERN, zoom: 12 });
    expect(screen.queryByText(CONNECTION_NOTICE)).toBeNull();
  });
});

describe("filters", () => {
  test("water starts hidden and is still counted", async () => {
    const { pressButton } = await renderApp();
    await pressButton("Filter");

    expect(
      await screen.findByRole("switch", { name: /^Water points\s*8 in view/ }),
    ).not.toBeChecked();
  });

  test("a quick filter shows one kind and a second tap restores the others", async () => {
    const { user } = await renderApp();
    const chip = screen.getByRole("checkbox", { name: "Show only: Water" });

    await user.press(chip);
    expect(await screen.findByRole("button", { name: "8 places" })).toBeOnTheScreen();

    await user.press(chip);
    expect(await screen.findByRole("button", { name: "14 places" })).toBeOnTheScreen();
  });

  test("Back closes the filter sheet", async () => {
    const { pressButton } = await renderApp();
    await pressButton("Filter");

    const [modal] = screen.container.queryAll((element) => element.type === "Modal");
    await fireEvent(modal, "requestClose");

    await waitFor(() => expect(screen.queryByText("Show on map")).toBeNull());
  });
});

test("places at one spot open as a list", async () => {
  const places = ["Café Muster", "Hotel Muster"].map((name) =>
    createPlace(name, { type: "dogFriendly", name }),
  );
  const { pressButton } = await renderApp({ dataSource: createTestDataSource(places) });

  await pressButton("2 places");
  await pressButton(/^Hotel Muster/);

  expect(await screen.findByRole("heading", { name: "Hotel Muster" })).toBeOnTheScreen();
});
