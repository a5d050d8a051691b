import { screen } from "@testing-library/react-native";
import { renderApp } from "../support/renderApp";

test("acceptance 1: offline on a fresh install, Bern finds towns with distances from the map centre", async () => {
  const { user, pressButton } = await renderApp({ isOnline: false, location: "notAsked" });
  await pressButton("Town, district or place");
  await user.type(screen.getByRole("searchbox"), "Bern");

  expect(await screen.findByRole("heading", { name: "Towns and districts" })).toBeOnTheScreen();
  // The distance is from the initial map centre, 50° N 10° E.
  expect(
    await screen.findByRole("button", { name: /^Bern\s*Bern · Switzerland\s*388\skm/ }),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Muri bei Bern/ })).toBeOnTheScreen();
  expect(screen.getByText("Distances from map centre")).toBeOnTheScreen();
});
