import { screen } from "@testing-library/react-native";
import { BERN } from "../fixtures/places";
import { countSteps, findListedVetNames, renderEmergency } from "../support/emergency";

test("acceptance 4: without location the steps show, and a chosen town lists 24-hour vets first", async () => {
  const { user, pressButton } = await renderEmergency({ location: "denied" });

  expect(countSteps()).toBe(4);
  expect(screen.getByText("Choose a town to see the nearest vets")).toBeOnTheScreen();

  await user.press(screen.getAllByRole("button", { name: "Choose a town" })[0]!);
  await user.type(await screen.findByRole("searchbox"), "Bern");
  await pressButton(/^Bern/);

  expect(await findListedVetNames()).toEqual([
    "Tierklinik Musterberg",
    "Praxis Beispiel",
    "Praxis am Musterfluss",
    "Praxis Muster Ost",
    "Praxis Muster West",
  ]);
  expect(screen.getAllByText("Distances from Bern")).toHaveLength(2);
});

test("acceptance 5: the Call button of a vet without a phone is disabled", async () => {
  await renderEmergency({ position: BERN });

  expect(await screen.findByRole("button", { name: "Call Praxis am Musterfluss" })).toBeDisabled();
  expect(screen.getByRole("button", { name: /Musterfluss.*No phone stored/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Call Praxis Muster West" })).toBeEnabled();
});
