import { screen } from "@testing-library/react-native";
import { readFavourites } from "../support/favouritesStorage";
import { renderApp } from "../support/renderApp";
import { openMeadow, swipeRow } from "../support/savedActions";

const EMPTY_MESSAGE = "No saved places yet – tap the heart on a place.";

test("acceptance 7: a saved place is listed with its note, and a swipe deletes it", async () => {
  const app = await renderApp();
  await app.openTab("Saved");
  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();

  await app.pressButton("Explore the map");
  await openMeadow(app);
  await app.pressButton("Save place");
  await app.user.type(screen.getByLabelText("Personal note"), "shady corner");
  await app.pressButton("Back");
  await app.openTab("Saved");
  expect(
    await screen.findByRole("button", { name: /Hundewiese Musterau.*“shady corner”/ }),
  ).toBeOnTheScreen();

  await swipeRow(/Hundewiese Musterau/);
  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  expect(await readFavourites(app.storage)).toEqual({});
});
