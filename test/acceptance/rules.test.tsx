import { screen } from "@testing-library/react-native";
import { renderApp } from "../support/renderApp";

const LAUSANNE = { lat: 46.52, lon: 6.63 };

test("acceptance 8: a canton in its breeding season shows the badge, and the local language changes the text", async () => {
  const { openTab, user } = await renderApp({ position: LAUSANNE, date: "2027-05-10T10:00:00Z" });
  await openTab("Rules");

  expect(await screen.findByText("Switzerland · from your location")).toBeOnTheScreen();
  expect(screen.getByText("Vaud")).toBeOnTheScreen();
  expect(screen.getByText("In breeding season")).toBeOnTheScreen();
  expect(screen.getByText(/^From 1 April to 15 July/)).toBeOnTheScreen();

  await user.press(screen.getByRole("tab", { name: "Français" }));

  expect(screen.getByText(/^Du 1er avril au 15 juillet/)).toBeOnTheScreen();
  expect(screen.queryByText(/^From 1 April to 15 July/)).toBeNull();
});
