import { fireEvent, screen } from "@testing-library/react-native";
import { MEADOW } from "../fixtures/places";
import type { renderApp } from "./renderApp";

export async function openMeadow(app: Awaited<ReturnType<typeof renderApp>>): Promise<void> {
  await app.map.moveCamera({ lat: MEADOW.lat, lon: MEADOW.lon, zoom: 17 });
  await app.pressButton("Off-leash area");
  await screen.findByRole("heading", { name: MEADOW.name });
}

/** Completes a swipe. Jest has no layout, so the swipeable cannot measure a drag itself. */
export async function swipeRow(name: RegExp): Promise<void> {
  await fireEvent(await screen.findByRole("button", { name }), "swipeableOpen", "left");
}
