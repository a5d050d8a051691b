import { screen } from "@testing-library/react-native";
import type { Place } from "@/types/place";
import { createPlace } from "../fixtures/places";
import { createTestDataSource } from "../support/createTestDataSource";
import { renderApp, type RenderOptions } from "../support/renderApp";

async function openDetail(fields: Partial<Place>, options: RenderOptions = {}) {
  const place = createPlace("sample", {
    type: "dogFriendly",
    name: "Bello & Co (Nord)",
    ...fields,
  });
  const app = await renderApp({ dataSource: createTestDataSource([place]), ...options });
  await app.pressButton("Dog-friendly host");
  await screen.findByRole("heading", { name: place.name });
  return app;
}

test("without a position the distance is labelled as from the map centre", async () => {
  await openDetail({});

  expect(screen.getByText("from map centre")).toBeOnTheScreen();
});

test("the no-guarantee footer shows", async () => {
  await openDetail({});

  expect(screen.getByText("No guarantee. Signs on site take precedence.")).toBeOnTheScreen();
});

test("Share sends the name and the coordinates", async () => {
  const { pressButton, shareService } = await openDetail({});
  await pressButton("Share");

  expect(shareService.shareText).toHaveBeenCalledWith(
    expect.stringContaining("Bello & Co (Nord)\n46.948, 7.447"),
  );
});

test("a condition shows in plain words", async () => {
  await openDetail({ attributes: { conditions: [{ text: "no @ (Apr-Sep)" }] } });

  expect(screen.getByText("No dogs: Apr-Sep")).toBeOnTheScreen();
});

test("compiled hours give the current status", async () => {
  const weeklyHours = {
    timeZone: "Europe/Zurich",
    intervals: [[3360, 3960]],
  } satisfies Place["weeklyHours"];
  await openDetail(
    { openingHours: "We 08:00-18:00", weeklyHours },
    { date: "2027-01-13T10:00:00Z" },
  );

  expect(screen.getByText("Open until 18:00")).toBeOnTheScreen();
});

test("a website with another scheme is no link", async () => {
  await openDetail({ attributes: { website: "javascript:alert(1)" } });

  expect(screen.queryByRole("link", { name: /^Website/ })).toBeNull();
});

test("a link that fails to open says so", async () => {
  const { user, linkService } = await openDetail({});
  linkService.openUrl.mockRejectedValue(new Error("No handler"));

  await user.press(screen.getByRole("link", { name: /^Source/ }));

  expect(await screen.findByText("Could not open the link.")).toBeOnTheScreen();
});

test("the extract needs no tiles without a connection", async () => {
  await openDetail({}, { isOnline: false });

  expect(screen.queryByTestId("providerExtract", { includeHiddenElements: true })).toBeNull();
  expect(screen.getByRole("button", { name: "Show on map" })).toBeOnTheScreen();
});
