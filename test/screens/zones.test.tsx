import { screen, within } from "@testing-library/react-native";
import { BERN, MEADOW } from "../fixtures/places";
import { createTestDataSource } from "../support/createTestDataSource";
import { renderApp } from "../support/renderApp";

const CHIP = "Bern · local rules";

test("inside an off-leash area the card leads with it", async () => {
  const { pressButton } = await renderApp({ position: { lat: MEADOW.lat, lon: MEADOW.lon } });
  await pressButton(CHIP);

  expect(await screen.findByRole("heading", { name: "Off-leash area" })).toBeOnTheScreen();
});

test("outside all zones the card gives the region's rule and directions to an off-leash area", async () => {
  const { pressButton, linkService } = await renderApp({ position: BERN });
  await pressButton(CHIP);

  expect(await screen.findByRole("heading", { name: "Local rules decide" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Rule in Bern" })).toBeOnTheScreen();
  await pressButton("Directions");
  expect(linkService.openUrl).toHaveBeenCalledWith(expect.stringContaining("46.952,7.45"));
});

test("a toast shows inside the sheet's modal, which covers the rest of the app", async () => {
  const { pressButton, linkService } = await renderApp({ position: BERN });
  linkService.openUrl.mockRejectedValue(new Error("No handler"));
  await pressButton(CHIP);
  await screen.findByRole("heading", { name: "Local rules decide" });
  await pressButton("Directions");

  const [modal] = screen.container.queryAll((node) => node.type === "Modal");
  expect(await within(modal!).findByText("Could not open the link.")).toBeOnTheScreen();
});

test("without a position the card asks for one and links to the rules of the region in view", async () => {
  const { map, pressButton } = await renderApp();
  await map.moveCamera({ ...BERN, zoom: 12 });
  await pressButton(CHIP);

  expect(screen.getByText("This needs your location")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Rules: Bern/ })).toBeOnTheScreen();
});

test("a failed region file is reported in the card", async () => {
  const dataSource = createTestDataSource();
  dataSource.failingFileNames.add("regions.bin");
  const { pressButton } = await renderApp({ position: BERN, dataSource });
  await pressButton("Can my dog run here?");

  expect(await screen.findByText("Your region could not be detected")).toBeOnTheScreen();
});
