import { screen } from "@testing-library/react-native";
import { createFakeStorage } from "../fakes/fakeStorage";
import { BERN, MEADOW } from "../fixtures/places";
import { createTestDataSource } from "../support/createTestDataSource";
import { renderEmergency } from "../support/emergency";
import { renderApp } from "../support/renderApp";

const STORAGE_KEY = "myVet/v1/0";
const TYPED_VET = { name: "Dr. Muster", phone: "+41315550199" };

function createStorageWithVet() {
  return createFakeStorage({ [STORAGE_KEY]: JSON.stringify({ vet: TYPED_VET }) });
}

test("a typed vet is stored and pinned", async () => {
  const { user, pressButton, storage, linkService } = await renderEmergency();
  await pressButton(/^Add my vet/);
  await user.paste(screen.getByLabelText("Name"), " Dr. Muster ");
  await user.paste(screen.getByLabelText("Phone number"), "0041 (0)31 555 01 99");
  await pressButton("Save");
  await pressButton("Call Dr. Muster");

  expect(linkService.openUrl).toHaveBeenCalledWith("tel:+41315550199");
  expect(JSON.parse(storage.items.get(STORAGE_KEY)!)).toEqual({ vet: TYPED_VET });
});

test("stays pinned without a position and without place data", async () => {
  await renderEmergency({ storage: createStorageWithVet(), dataSource: createTestDataSource([]) });

  expect(await screen.findByRole("button", { name: "Call Dr. Muster" })).toBeEnabled();
});

test("invalid input shows an error for each field and keeps the text", async () => {
  const { user, pressButton } = await renderEmergency();
  await pressButton(/^Add my vet/);
  await user.paste(screen.getByLabelText("Phone number"), "12");
  await pressButton("Save");

  expect(await screen.findByRole("alert", { name: /Enter the name/ })).toBeOnTheScreen();
  expect(screen.getByRole("alert", { name: /too short/ })).toBeOnTheScreen();
  expect(screen.getByLabelText("Phone number")).toHaveDisplayValue("12");
});

test("Back asks before it discards typed text", async () => {
  const { user, pressButton } = await renderEmergency();
  await pressButton(/^Add my vet/);
  await user.paste(screen.getByLabelText("Name"), "Dr. Mus");
  await pressButton("Back");
  await pressButton("Keep editing");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Dr. Mus");

  await pressButton("Back");
  await pressButton("Discard");
  expect(await screen.findByRole("button", { name: /^Add my vet/ })).toBeOnTheScreen();
});

test("Remove unpins the vet, and Undo restores it", async () => {
  const { pressButton } = await renderEmergency({ storage: createStorageWithVet() });
  await pressButton(/^Edit my vet/);
  await pressButton("Remove my vet");
  await screen.findByRole("button", { name: /^Add my vet/ });
  expect(screen.queryByRole("button", { name: "Call Dr. Muster" })).toBeNull();

  await pressButton("Undo");
  expect(await screen.findByRole("button", { name: "Call Dr. Muster" })).toBeOnTheScreen();
});

test("a failed read is reported, and Retry pins the vet", async () => {
  const storage = createStorageWithVet();
  storage.shouldFail = (_operation, key) => key === STORAGE_KEY;
  const { pressButton } = await renderEmergency({ storage });
  expect(await screen.findByText("Your saved vet could not be read.")).toBeOnTheScreen();

  storage.shouldFail = () => false;
  await pressButton("Retry");
  expect(await screen.findByRole("button", { name: "Call Dr. Muster" })).toBeOnTheScreen();
});

test("a marked vet that is also the nearest is pinned once, with its hours", async () => {
  const { user, pressButton } = await renderEmergency({ position: BERN });
  await pressButton(/24-hour vet to call/);
  await user.press(await screen.findByRole("switch", { name: /^My vet/, checked: false }));
  expect(screen.getByRole("switch", { name: /^My vet/ })).toBeChecked();
  await pressButton("Back");

  expect(
    await screen.findByRole("button", { name: /Musterberg.*My vet.*Open 24 hours/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /24-hour vet to call/ })).toBeNull();
});

test("another type of place has no My vet switch", async () => {
  const { map, pressButton } = await renderApp();
  await map.moveCamera({ lat: MEADOW.lat, lon: MEADOW.lon, zoom: 17 });
  await pressButton("Off-leash area");

  await screen.findByRole("heading", { name: MEADOW.name });
  expect(screen.queryByRole("switch", { name: /^My vet/ })).toBeNull();
});
