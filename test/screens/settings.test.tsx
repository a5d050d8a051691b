import { screen } from "@testing-library/react-native";
import { createI18n } from "@/services/i18n/createI18n";
import { GEOGRAPHY_CREDITS } from "@/services/regions/geographyCredits";
import type { ManifestSource } from "@/types/manifest";
import { BERN, PLACES } from "../fixtures/places";
import { createTestDataSource } from "../support/createTestDataSource";
import { renderApp, type RenderOptions } from "../support/renderApp";

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: { version: "1.2.3" } },
}));

async function renderSettings(options?: RenderOptions) {
  const app = await renderApp(options);
  await app.pressButton("Settings");
  return app;
}

async function renderAbout(options?: RenderOptions) {
  const app = await renderSettings(options);
  await app.pressButton(/^About/);
  return app;
}

describe("settings", () => {
  test("the language applies at once and persists", async () => {
    const { user, storage, pressButton } = await renderSettings();
    await pressButton(/^Language/);
    expect(screen.getAllByRole("radio")).toHaveLength(10);
    expect(screen.getByRole("radio", { name: "English" })).toBeChecked();
    await user.press(screen.getByRole("radio", { name: "Polski" }));
    expect(await screen.findByRole("button", { name: /Polski/ })).toBeOnTheScreen();
    await screen.unmount();

    const restartedApp = await renderApp({ storage });
    await restartedApp.pressButton(createI18n("pl").t("common.settings"));
    expect(await screen.findByRole("button", { name: /Polski/ })).toBeOnTheScreen();
  });

  test("miles persist and apply to distances", async () => {
    const { storage, openTab } = await renderSettings();
    await openTab("Miles");
    expect(screen.getByRole("tab", { name: "Miles" })).toBeSelected();
    await screen.unmount();

    const { pressButton } = await renderApp({ storage, position: BERN });
    await pressButton("Town, district or place");
    expect(await screen.findByRole("button", { name: /^Lausanne.*49\smi/ })).toBeOnTheScreen();
  });

  test("filters persist", async () => {
    const { user, storage, pressButton } = await renderApp();
    await pressButton("Filter");
    await user.press(screen.getByRole("switch", { name: /^Vets/ }));
    await screen.unmount();

    await (await renderApp({ storage })).pressButton("Filter");
    expect(screen.getByRole("switch", { name: /^Vets/ })).not.toBeChecked();
    expect(screen.getByRole("switch", { name: /^Off-leash areas/ })).toBeChecked();
  });

  test("the location row requests the permission and shows the result", async () => {
    const { pressButton } = await renderSettings({ location: "notAsked" });
    await pressButton("Use my location");
    expect(await screen.findByText("Location is on")).toBeOnTheScreen();
  });

  test("a denied permission links to the system settings", async () => {
    const { pressButton, linkService } = await renderSettings({ location: "denied" });
    await pressButton("Open settings");
    expect(linkService.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe("about", () => {
  test("shows the version, the counts and the notices", async () => {
    await renderAbout();
    for (const text of [
      "Dog Park Map 1.2.3",
      String(PLACES.length),
      "No guarantee. Signs on site take precedence.",
      /written by an AI model\. No lawyer or vet/,
      "We collect nothing",
      "Your location is never stored",
      "The map provider sees tile requests",
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test.each<[ManifestSource["dataDates"], string]>([
    [null, "The source states no data date"],
    [{ oldest: "2026-09-07", newest: "2026-09-07" }, "Data date: 7 September 2026"],
    [{ oldest: "2026-05-01", newest: "2026-06-02" }, "Data dates: 1 May 2026 to 2 June 2026"],
  ])("credits a city source with dataDates %j", async (dataDates, expectedText) => {
    const source: ManifestSource = {
      id: "sample-city",
      kind: "official",
      title: "Sample zones",
      credit: "Sample city",
      licence: "CC0",
      url: "https://example.org/zones",
      placeCount: 3,
      dataDates,
    };
    const manifest = { ...(await createTestDataSource().readManifest()), sources: [source] };
    const { user, linkService } = await renderAbout({
      overrides: { readManifest: async () => manifest },
    });
    const link = await screen.findByRole("link", { name: /^Sample zones/ });
    expect(link).toHaveTextContent(`Sample city Licence: CC0 3 places ${expectedText}`, {
      exact: false,
    });
    await user.press(link);
    expect(linkService.openUrl).toHaveBeenCalledWith(source.url);
  });

  test("credits OpenStreetMap and the geography sources when the manifest fails", async () => {
    const dataSource = createTestDataSource();
    dataSource.failingFileNames.add("manifest.json");
    await renderAbout({ dataSource });
    await screen.findByText("Places could not be loaded.");
    expect(screen.getByText("© OpenStreetMap contributors Licence: ODbL 1.0")).toBeOnTheScreen();
    for (const { credit, licence } of GEOGRAPHY_CREDITS) {
      expect(screen.getByText(`${credit} Licence: ${licence}`)).toBeOnTheScreen();
    }
  });
});
