import { screen } from "@testing-library/react-native";
import pl from "@/locales/pl.json";
import { renderApp } from "../support/renderApp";

test("acceptance 10: in Polish the interface is Polish and place names stay local", async () => {
  const { user, pressButton } = await renderApp();
  await pressButton("Settings");
  await pressButton(/^Language/);
  await user.press(screen.getByRole("radio", { name: "Polski" }));

  expect(await screen.findByRole("heading", { name: "Ustawienia" })).toBeOnTheScreen();
  await pressButton(pl.common.back);
  expect(screen.getByRole("tab", { name: "Mapa" })).toBeOnTheScreen();

  await pressButton(pl.map.searchPlaceholder);
  await user.type(screen.getByRole("searchbox"), "Monachium");
  expect(
    await screen.findByRole("button", { name: /^München\s*Bawaria · Niemcy/ }),
  ).toBeOnTheScreen();

  await user.clear(screen.getByRole("searchbox"));
  await user.type(screen.getByRole("searchbox"), "Musterberg");
  expect(
    await screen.findByRole("button", { name: /^Tierklinik Musterberg\s*Weterynarz/ }),
  ).toBeOnTheScreen();
});
