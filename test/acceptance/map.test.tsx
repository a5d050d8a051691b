import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { BERN, MEADOW } from "../fixtures/places";
import { renderApp } from "../support/renderApp";

/** Taps every cluster in view, and the clusters inside those, and counts the distinct markers. */
async function countExpandedMarkers({ map }: Awaited<ReturnType<typeof renderApp>>) {
  const markerKeys = new Set<string>();
  const cameras = [map.getCamera()];
  for (const camera of cameras) {
    await map.moveCamera(camera);
    for (const marker of map.getProps().markers) {
      if (marker.kind === "place") {
        markerKeys.add(marker.key);
      } else {
        await map.moveCamera(camera);
        await map.pressMarker(marker);
        cameras.push(map.getCamera());
      }
    }
  }
  return markerKeys.size;
}

test("acceptance 2: the vet count equals the vet markers in view once clusters are expanded", async () => {
  const app = await renderApp();
  const { map, user, pressButton } = app;
  await map.moveCamera({ ...BERN, zoom: 13 });
  await pressButton("Filter");
  await pressButton("Hide all");
  await user.press(screen.getByRole("switch", { name: /^Vets/ }));

  expect(screen.getAllByRole("switch")).toHaveLength(12);
  expect(await screen.findByRole("switch", { name: /^Vets\s*4 in view/ })).toBeChecked();

  await pressButton("Close");
  expect(await countExpandedMarkers(app)).toBe(4);
});

test("acceptance 3: over open sea every type reads None in view", async () => {
  const { map, pressButton } = await renderApp();
  await map.moveCamera({ lat: 56, lon: 3, zoom: 9 });
  await pressButton("Filter");

  expect(await screen.findAllByRole("switch", { name: /None in view/ })).toHaveLength(12);
});

test("acceptance 6: a place with an outline shows its size, and Directions opens its coordinates", async () => {
  const { map, linkService, pressButton } = await renderApp();
  await map.moveCamera({ lat: MEADOW.lat, lon: MEADOW.lon, zoom: 17 });
  await pressButton("Off-leash area");

  expect(await screen.findByText("1.4 ha")).toBeOnTheScreen();
  await pressButton("Directions");
  expect(linkService.openUrl).toHaveBeenCalledWith(
    Platform.OS === "ios"
      ? "https://maps.apple.com/?daddr=46.952,7.45"
      : "geo:0,0?q=46.952,7.45(Hundewiese%20Musterau)",
  );
});
