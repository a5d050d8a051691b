import { act, screen } from "@testing-library/react-native";
import { OfflineMap } from "@/components/map/offline/OfflineMap";
import type { MapBackgroundProps } from "@/context/mapBackground";
import type { MapMarker } from "@/services/map/clusters";
import { getWorldSizePx } from "@/utils/mercator";
import { BERN } from "../fixtures/places";
import { renderApp } from "../support/renderApp";

const CAMERA = { ...BERN, zoom: 14 };
const PANNED_CAMERA = { ...CAMERA, lon: BERN.lon + (360 * 10) / getWorldSizePx(CAMERA.zoom) };

/** A marker view reads `kind` on every render, and the memo comparison reads only `key`. */
function observeRenders(marker: MapMarker, renderedKeys: Set<string>): MapMarker {
  return Object.defineProperty({ ...marker }, "kind", {
    get() {
      renderedKeys.add(marker.key);
      return marker.kind;
    },
  });
}

test("a 10 px pan renders no marker again that stays on the offline map", async () => {
  const renderedKeys = new Set<string>();
  const onRender = jest.fn();
  function ObservedMap(props: MapBackgroundProps) {
    onRender(props);
    return (
      <OfflineMap
        {...props}
        markers={props.markers.map((marker) => observeRenders(marker, renderedKeys))}
      />
    );
  }
  const getProps = (): MapBackgroundProps => onRender.mock.lastCall[0];
  await renderApp({ overrides: { MapBackground: ObservedMap } });
  await screen.findByRole("button", { name: "Zoom in" });
  await act(async () => getProps().onCameraChange?.(CAMERA));
  await screen.findByRole("button", { name: "Dog beach" });
  const { markers, onCameraChange } = getProps();
  const previousKeys = markers.map((marker) => marker.key);
  expect([...renderedKeys]).toEqual(expect.arrayContaining(previousKeys));
  renderedKeys.clear();
  onRender.mockClear();

  await act(async () => onCameraChange?.(PANNED_CAMERA));

  expect(onRender).toHaveBeenCalled();
  expect(previousKeys.filter((key) => renderedKeys.has(key))).toEqual([]);
});
