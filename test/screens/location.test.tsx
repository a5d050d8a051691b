import { act, screen, waitFor } from "@testing-library/react-native";
import type { Position } from "@/services/location/locationService";
import { LOCATION_TIMEOUT_MS } from "@/services/location/locationTracker";
import {
  createFakeLocationService,
  type LocationScenario,
} from "../../dev/fakes/fakeLocationService";
import { BERN } from "../fixtures/places";
import { createDeferred } from "../support/createDeferred";
import { renderApp, type RenderOptions } from "../support/renderApp";

const REASON = /^Your location shows places/;
const TIMEOUT_MESSAGE = "Your location could not be found in time.";

async function renderWithLocation(scenario: LocationScenario, options?: RenderOptions) {
  const locationService = createFakeLocationService(scenario);
  const requestPermission = jest.spyOn(locationService, "requestPermission");
  return {
    ...(await renderApp({ ...options, overrides: { locationService } })),
    requestPermission,
  };
}

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test("the first run shows the reason, and requests the permission only after a press", async () => {
  const { map, pressButton, requestPermission } = await renderWithLocation("notAsked");
  await screen.findByText(REASON);
  expect(requestPermission).not.toHaveBeenCalled();

  await pressButton("Use my location");
  await waitFor(() => expect(map.getCamera()).toMatchObject(BERN));
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test("after Not now, a restart does not ask again", async () => {
  const { storage, pressButton } = await renderWithLocation("notAsked");
  await pressButton("Not now");
  await screen.unmount();

  const { requestPermission } = await renderWithLocation("notAsked", { storage });
  expect(await screen.findByRole("button", { name: "Locate me" })).toBeOnTheScreen();
  expect(screen.queryByText(REASON)).toBeNull();
  expect(requestPermission).not.toHaveBeenCalled();
});

test.each([
  ["denied", "Location access is off for this app."],
  ["switchedOff", "Location is switched off on this phone."],
] as const)("%s names its cause and links to the system settings", async (scenario, message) => {
  const { pressButton, linkService, requestPermission } = await renderWithLocation(scenario);
  expect(screen.queryByText(message)).toBeNull();
  await pressButton("Locate me");
  expect(await screen.findByText(message)).toBeOnTheScreen();

  await pressButton("Open settings");
  expect(linkService.openSystemSettings).toHaveBeenCalledTimes(1);
  expect(requestPermission).not.toHaveBeenCalled();
});

test("a timeout offers Retry, and a late fix still moves the map", async () => {
  const fix = createDeferred<Position>();
  const locationService = {
    ...createFakeLocationService("granted"),
    getPosition: () => fix.promise,
  };
  const { map, pressButton } = await renderApp({ overrides: { locationService } });
  const advanceToTimeout = () => act(() => jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS));
  await advanceToTimeout();
  await pressButton("Locate me");
  expect(screen.getByLabelText("Finding your location…")).toBeOnTheScreen();
  await advanceToTimeout();
  expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();

  await act(async () => fix.resolve({ ...BERN, accuracyM: 10 }));
  expect(screen.queryByText(TIMEOUT_MESSAGE)).toBeNull();
  expect(map.getCamera()).toMatchObject(BERN);
});

test("the position is not written to storage", async () => {
  const { map, storage, pressButton } = await renderWithLocation("notAsked");
  await pressButton("Use my location");
  await waitFor(() => expect(map.getCamera()).toMatchObject(BERN));
  const storedText = [...storage.items.values()].join();
  expect(storedText).toContain("hasAnsweredLocationPrompt");
  expect(storedText).not.toMatch(/46\.9|7\.4/);
});
