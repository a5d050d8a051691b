import { act, render, screen, userEvent } from "@testing-library/react-native";
import { App } from "@/App";
import type { AppDependencies } from "@/context/DependenciesContext";
import type { Coordinates } from "@/types/geometry";
import {
  createFakeLocationService,
  type LocationScenario,
} from "../../dev/fakes/fakeLocationService";
import { createFakeMap } from "../fakes/fakeMapBackground";
import { createFakeStorage, type FakeStorage } from "../fakes/fakeStorage";
import { createTestDataSource, type TestDataSource } from "./createTestDataSource";

export interface RenderOptions {
  /** Grants the location permission. */
  position?: Coordinates & { accuracyM?: number };
  /** Defaults to `granted` with a position, else to `denied`. */
  location?: LocationScenario;
  isOnline?: boolean;
  date?: string;
  dataSource?: TestDataSource;
  storage?: FakeStorage;
  overrides?: Partial<AppDependencies>;
}

/** Renders the whole app on fakes, and waits until the tab bar shows. */
export async function renderApp(options: RenderOptions = {}) {
  const { position, isOnline = true, date = "2027-01-13T10:00:00Z" } = options;
  const { dataSource = createTestDataSource(), storage = createFakeStorage() } = options;
  const map = createFakeMap();
  const networkListeners = new Set<(isOnline: boolean) => void>();
  const linkService = {
    openUrl: jest.fn().mockResolvedValue(undefined),
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
  };
  const shareService = {
    shareText: jest.fn().mockResolvedValue(undefined),
    shareFile: jest.fn().mockResolvedValue(undefined),
  };

  const dependencies: AppDependencies = {
    ...dataSource,
    MapBackground: map.MapBackground,
    locationService: createFakeLocationService(
      options.location ?? (position ? "granted" : "denied"),
      position && { accuracyM: 10, ...position },
    ),
    networkService: {
      watchConnection(listener) {
        networkListeners.add(listener);
        listener(isOnline);
        return () => networkListeners.delete(listener);
      },
    },
    linkService,
    shareService,
    keyValueStorage: storage,
    getCurrentDate: () => new Date(date),
    deviceLanguageTags: ["en-GB"],
    ...options.overrides,
  };

  await render(<App dependencies={dependencies} />);
  await screen.findAllByRole("tab");

  const user = userEvent.setup();
  return {
    user,
    map,
    linkService,
    shareService,
    storage,
    dataSource,
    setOnline: (isNowOnline: boolean) =>
      act(async () => networkListeners.forEach((listener) => listener(isNowOnline))),
    openTab: (name: string) => user.press(screen.getByRole("tab", { name })),
    pressButton: async (name: string | RegExp) =>
      user.press(await screen.findByRole("button", { name })),
  };
}
