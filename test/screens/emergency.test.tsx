import { screen } from "@testing-library/react-native";
import { getCountryFileName } from "@/services/data/dataSource";
import { createFakeLocationService } from "../../dev/fakes/fakeLocationService";
import { BERN, createPlace, PLACES } from "../fixtures/places";
import { createTestDataSource } from "../support/createTestDataSource";
import { countSteps, findListedVetNames, renderEmergency } from "../support/emergency";
import { renderApp } from "../support/renderApp";

const NONE_IN_RANGE = "No vet stored nearby – call the national emergency number";
const LOAD_FAILED = "Vets could not be loaded.";
const LYON = { lat: 45.764, lon: 4.836 };
const NEW_YORK = { lat: 40.713, lon: -74.006 };

describe("vets", () => {
  test("pins the nearest vet with a phone, then the nearest 24-hour vet", async () => {
    await renderEmergency({ position: BERN });

    const pins = await screen.findAllByRole("button", { name: /vet to call/ });
    expect(pins).toHaveLength(2);
    expect(pins[0]).toHaveTextContent(/^Praxis Beispiel.*340\sm/);
    expect(pins[1]).toHaveTextContent(/^Tierklinik Musterberg.*Open 24 hours/);
  });

  test("Call opens the dialler", async () => {
    const { pressButton, linkService } = await renderEmergency({ position: BERN });
    await pressButton("Call Praxis Muster West");

    expect(linkService.openUrl).toHaveBeenCalledWith("tel:+41315550125");
  });

  test("shows the number when dialling fails", async () => {
    const { pressButton, linkService } = await renderEmergency({ position: BERN });
    linkService.openUrl.mockRejectedValue(new Error("No dialler"));
    await pressButton("Call Praxis Muster West");

    expect(await screen.findByText("+41 31 555 01 25")).toBeOnTheScreen();
  });

  test("Directions opens the vet's coordinates", async () => {
    const { pressButton, linkService } = await renderEmergency({ position: BERN });
    await pressButton("Directions to Tierklinik Musterberg");

    expect(linkService.openUrl).toHaveBeenCalledWith(expect.stringContaining("46.99,7.52"));
  });

  test("shows unparsed hours as text, with the note on holidays", async () => {
    const vet = createPlace("sample-vet", { type: "vet", openingHours: "nach Vereinbarung" });
    await renderEmergency({ position: BERN, dataSource: createTestDataSource([vet]) });

    expect(await screen.findByText("nach Vereinbarung")).toBeOnTheScreen();
    expect(screen.getByText("Hours may differ on public holidays.")).toBeOnTheScreen();
  });

  test("expands the list from 5 to 20 vets", async () => {
    const vets = Array.from({ length: 25 }, (_item, index) =>
      createPlace(`sample-vet-${index}`, { type: "vet", lat: BERN.lat + index / 100 }),
    );
    const dataSource = createTestDataSource(vets);
    const { pressButton } = await renderEmergency({ position: BERN, dataSource });
    await pressButton("Show 15 more vets");

    expect(await findListedVetNames()).toHaveLength(20);
  });

  test("takes a new fix on focus", async () => {
    const locationService = createFakeLocationService("granted");
    const { openTab } = await renderApp({ overrides: { locationService } });
    locationService.getPosition = async () => ({ lat: 52.52, lon: 13.4, accuracyM: 10 });
    await openTab("Emergency");

    await screen.findAllByText("Praxis Mustermann");
    expect(await findListedVetNames()).toEqual(["Praxis Mustermann"]);
  });
});

describe("states", () => {
  test("shows the steps and a town prompt while the position is pending", async () => {
    await renderEmergency({ location: "hanging" });

    expect(countSteps()).toBe(4);
    expect(screen.getAllByRole("button", { name: "Choose a town" })).toHaveLength(2);
  });

  test("shows the steps while place data is pending", async () => {
    const readDataFile = () => new Promise<never>(() => undefined);
    await renderEmergency({ position: BERN, overrides: { readDataFile } });

    expect(await screen.findByText("Looking for vets…")).toBeOnTheScreen();
    expect(countSteps()).toBe(4);
  });

  test("with none in range, shows the message, distant vets and the country's numbers", async () => {
    await renderEmergency({ position: LYON });

    expect(await findListedVetNames()).toHaveLength(3);
    expect(screen.getAllByText(NONE_IN_RANGE)).toHaveLength(2);
    expect(await screen.findByRole("button", { name: "Call Emergency number 112" })).toBeEnabled();
    expect(screen.getByText("For people in danger. It is not a vet line.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Call CNITV/ })).toBeEnabled();
  });

  test("guesses no emergency number outside the covered countries", async () => {
    await renderEmergency({ position: NEW_YORK });

    expect(await screen.findByText(/^No emergency number is stored/)).toBeOnTheScreen();
    expect(screen.queryByText(/112/)).toBeNull();
  });

  test("reports a failed load, and Retry recovers from it", async () => {
    const dataSource = createTestDataSource();
    dataSource.failingFileNames.add(getCountryFileName("details", "CH"));
    const { pressButton } = await renderEmergency({ position: BERN, dataSource });

    expect(await screen.findByText(LOAD_FAILED)).toBeOnTheScreen();
    expect(screen.queryByText(NONE_IN_RANGE)).toBeNull();

    dataSource.failingFileNames.clear();
    await pressButton("Retry");
    expect(await findListedVetNames()).toHaveLength(5);
  });

  test("names a neighbouring country that failed to load", async () => {
    const frenchVet = createPlace("sample-french", { type: "vet", countryCode: "FR", lon: 6.5 });
    const dataSource = createTestDataSource([...PLACES, frenchVet]);
    dataSource.failingFileNames.add(getCountryFileName("details", "FR"));
    await renderEmergency({ position: BERN, dataSource });

    expect(await screen.findByText("Places could not be loaded for: France")).toBeOnTheScreen();
  });

  test("reports a build without place data as a failed load", async () => {
    await renderEmergency({ position: BERN, dataSource: createTestDataSource([]) });

    expect(await screen.findByText(LOAD_FAILED)).toBeOnTheScreen();
    expect(screen.getByText("No place data in this build")).toBeOnTheScreen();
    expect(screen.queryByText(NONE_IN_RANGE)).toBeNull();
  });

  test("labels sample vets above the steps and above the list", async () => {
    const dataSource = createTestDataSource();
    const readManifest = async () => ({ ...(await dataSource.readManifest()), isSample: true });
    await renderEmergency({ position: BERN, overrides: { readManifest } });

    await findListedVetNames();
    expect(screen.getAllByText("Sample places")).toHaveLength(2);
  });
});
