import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";
import { getFirstAidContent } from "@/services/firstAid/firstAidContent";
import { BERN } from "../fixtures/places";
import { countSteps, renderEmergency } from "../support/emergency";
import { renderApp } from "../support/renderApp";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

const { heatstroke } = getFirstAidContent("en").guides;

jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
});

describe("guide", () => {
  test("shows every sign, action and warning, and the disclaimer", async () => {
    const { pressButton } = await renderEmergency();
    await pressButton("Heatstroke");

    for (const sentence of [...heatstroke.signs, ...heatstroke.actions, ...heatstroke.warnings]) {
      expect(screen.getByText(sentence)).toBeOnTheScreen();
    }
    expect(screen.getByText(/does not replace a vet/)).toBeOnTheScreen();
  });

  test("calls the nearest vet", async () => {
    const { pressButton, linkService } = await renderEmergency({ position: BERN });
    await pressButton("Heatstroke");
    await pressButton("Call a vet");
    await pressButton("Call Praxis Beispiel");

    expect(linkService.openUrl).toHaveBeenCalledWith("tel:+41315550123");
  });
});

describe("CPR beat", () => {
  const pressButton = (name: string) => fireEvent.press(screen.getByRole("button", { name }));
  const advanceTime = (durationMs: number) => act(async () => jest.advanceTimersByTime(durationMs));

  beforeEach(async () => {
    const app = await renderEmergency();
    await app.pressButton("Help with CPR");
    await pressButton("Start the beat");
  });

  test("counts 30 compressions with a haptic each, then 2 breaths", async () => {
    await advanceTime(16_000);
    expect(screen.getByRole("timer")).toHaveTextContent("30Push");
    expect(Haptics.impactAsync).toHaveBeenCalledTimes(30);

    await advanceTime(3000);
    expect(screen.getByRole("timer")).toHaveTextContent("2Breathe");
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(2);
  });

  test("keeps the screen awake", () => {
    expect(useKeepAwake).toHaveBeenCalled();
  });

  test("continues while the call sheet is open", async () => {
    await pressButton("Call a vet");
    await advanceTime(1200);

    expect(Haptics.impactAsync).toHaveBeenCalledTimes(3);
  });

  test.each([[["Stop the beat"]], [["Back"]], [["Call a vet", "Choose a town"]]])(
    "stops after pressing %j",
    async (buttonNames) => {
      for (const name of buttonNames) await pressButton(name);
      await advanceTime(5000);

      expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
    },
  );
});

describe("crash screen", () => {
  let shouldThrow = false;

  function MapBackground(): null {
    if (shouldThrow) throw new Error("Simulated render failure");
    return null;
  }

  /** Starts offline, so that `MapBackground` first renders after `renderApp` has seen the tabs. */
  async function renderCrashedApp(): ReturnType<typeof renderApp> {
    shouldThrow = true;
    const app = await renderApp({ isOnline: false, overrides: { MapBackground } });
    const errorSpy = jest.spyOn(console, "error").mockImplementation(() => undefined);
    await app.setOnline(true);
    await screen.findByRole("heading", { name: "Something went wrong" });
    errorSpy.mockRestore();
    return app;
  }

  test("still shows the four steps and the guides", async () => {
    const { pressButton } = await renderCrashedApp();
    expect(countSteps()).toBe(4);

    await pressButton("Heatstroke");
    expect(screen.getByText(heatstroke.actions[0]!)).toBeOnTheScreen();
  });

  test("Restart returns to the app", async () => {
    const { pressButton } = await renderCrashedApp();
    shouldThrow = false;
    await pressButton("Restart");

    expect(await screen.findByRole("tab", { name: "Map" })).toBeOnTheScreen();
  });
});
