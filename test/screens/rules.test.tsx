import { fireEvent, screen } from "@testing-library/react-native";
import { createFakeStorage } from "../fakes/fakeStorage";
import { renderApp, type RenderOptions } from "../support/renderApp";

const LAUSANNE = { lat: 46.52, lon: 6.63 };
const TIRANA = { lat: 41.33, lon: 19.82 };
const HANOVER = { lat: 52.37, lon: 9.73 };
const STRASBOURG_RHINE_PORT = { lat: 48.573, lon: 7.79 };
const ATLANTIC = { lat: 45, lon: -20 };
const DOG_KEY = "dog/v1/0";
const FOOTER = "No guarantee. Signs on site take precedence.";

async function renderRules(options?: RenderOptions) {
  const app = await renderApp(options);
  await app.openTab("Rules");
  return app;
}

async function enterSearchText(text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByRole("searchbox"), text);
}

describe("region", () => {
  it("offers the picker and the settings when location is denied", async () => {
    await renderRules();
    expect(await screen.findByRole("button", { name: "Open settings" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Choose a region" })).toBeOnTheScreen();
    expect(screen.getByText(FOOTER)).toBeOnTheScreen();
  });

  it("says that no rules are stored outside all regions", async () => {
    await renderRules({ position: ATLANTIC });
    expect(await screen.findByText("No rules stored for this location")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Choose a region" })).toBeOnTheScreen();
  });

  it("opens the neighbour near a border", async () => {
    const { pressButton } = await renderRules({ position: STRASBOURG_RHINE_PORT });
    await pressButton(/Near the border: Baden-Württemberg/);
    expect(await screen.findByRole("heading", { name: "Baden-Württemberg" })).toBeOnTheScreen();
    expect(screen.getByText(FOOTER)).toBeOnTheScreen();
  });

  it("shows a picked region and returns to the position", async () => {
    const { pressButton } = await renderRules({ position: LAUSANNE });
    await pressButton("Change region");
    await enterSearchText("KARNTEN");
    await pressButton("Carinthia");
    expect(await screen.findByText("15 November – 31 July")).toBeOnTheScreen();
    expect(screen.getByText("In breeding season")).toBeOnTheScreen();
    expect(screen.getByText(/^The dates vary by district/)).toBeOnTheScreen();

    await pressButton("Use my location");
    expect(await screen.findByText("Vaud")).toBeOnTheScreen();
    expect(screen.getByText("Out of season")).toBeOnTheScreen();
  });
});

describe("facts", () => {
  it("renders no unknown as none", async () => {
    await renderRules({ position: TIRANA });
    // Leash, forest, season, breeds, competence and statute.
    expect(await screen.findAllByText("Not confirmed: ask locally")).toHaveLength(6);
    expect(
      screen.queryByText(/^No (region-wide|breed list|general|all-year)|^Out of season/),
    ).toBeNull();
  });

  it("shows national law on a state's page", async () => {
    const { pressButton } = await renderRules({ position: HANOVER });
    await pressButton(/Listed breeds in national law/);
    expect(screen.getByText("Staffordshire Bull Terrier")).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "National law: Germany" })).toBeOnTheScreen();
  });

  it("marks a value without a source", async () => {
    await renderRules({ position: HANOVER });
    expect(await screen.findByText("Unconfirmed: no source found")).toBeOnTheScreen();
  });
});

describe("breed", () => {
  it("stores a breed, shows its status and clears it", async () => {
    const { pressButton, user, storage } = await renderRules({ position: LAUSANNE });
    await pressButton(/Set your dog's breed/);
    await enterSearchText("rottw");
    await user.press(await screen.findByRole("radio", { name: "Rottweiler" }));
    expect(await screen.findByText("Restricted")).toBeOnTheScreen();
    expect(JSON.parse(storage.items.get(DOG_KEY)!)).toEqual({ breed: "rottweiler" });

    await pressButton("Change breed");
    await pressButton("Remove: Rottweiler");
    expect(await screen.findByRole("button", { name: /Set your dog's breed/ })).toBeOnTheScreen();
    expect(JSON.parse(storage.items.get(DOG_KEY)!)).toEqual({});
  });

  it("ignores a stored breed id that does not exist", async () => {
    await renderRules({ storage: createFakeStorage({ [DOG_KEY]: '{"breed":"unicorn"}' }) });
    expect(await screen.findByRole("button", { name: /Set your dog's breed/ })).toBeOnTheScreen();
  });

  it("lists a trip's regions in the picked order, each with the breed's status", async () => {
    const storage = createFakeStorage({ [DOG_KEY]: '{"breed":"bullTerrier"}' });
    const { pressButton, user } = await renderRules({ storage });
    await pressButton(/Plan a trip/);
    await enterSearchText("valais");
    await user.press(await screen.findByRole("checkbox", { name: /Valais.*Banned/ }));
    await enterSearchText("niedersachsen");
    await user.press(await screen.findByRole("checkbox", { name: /Lower Saxony.*Import banned/ }));
    await pressButton("Show 2 regions");

    const headings = await screen.findAllByRole("heading", { name: /^(Valais|Lower Saxony)$/ });
    expect(headings.map((heading) => heading.props.children)).toEqual(["Valais", "Lower Saxony"]);
    expect(screen.getByText("National law: Import ban")).toBeOnTheScreen();
    expect(screen.getByText(/for up to four weeks/)).toBeOnTheScreen();
  });
});
