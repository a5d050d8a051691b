import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef, type PropsWithChildren } from "react";
import { I18nextProvider } from "react-i18next";
import { AccessibilityInfo, AppState, Platform, type AppStateStatus } from "react-native";
import type { MapBackgroundProps, MapHandle } from "@/context/mapBackground";
import { createI18n } from "@/services/i18n/createI18n";
import type { MapMarker } from "@/services/map/clusters";
import type { MapOutline } from "@/services/map/outlines";
import type { Ring } from "@/types/geometry";
import { getWorldSizePx } from "@/utils/mercator";
import { ProviderMap } from "./ProviderMap";

const mockCommands = { animateCamera: jest.fn(), setCamera: jest.fn(), animateToRegion: jest.fn() };

jest.mock("react-native-maps", () => {
  const { createElement, useImperativeHandle } =
    jest.requireActual<typeof import("react")>("react");
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }: { ref: React.Ref<unknown> }) {
      useImperativeHandle(ref, () => mockCommands);
      return createElement("MapView", props);
    },
    Marker: "Marker",
    Polygon: "Polygon",
    Polyline: "Polyline",
  };
});
jest.mock("react-native-safe-area-context", () => ({
  ...jest.requireActual<object>("react-native-safe-area-context"),
  useSafeAreaInsets: () => ({ top: 59, bottom: 34, left: 0, right: 0 }),
  useSafeAreaFrame: () => ({ x: 0, y: 0, width: 390, height: 844 }),
}));

const IS_ANDROID = Platform.OS === "android";
const TARGET_CAMERA = { lat: 47, lon: 7, zoom: 15 };
const TARGET_CENTER = { latitude: 47, longitude: 7 };

function createCluster(key: string): MapMarker {
  return { kind: "cluster", key, count: 12, lat: 47, lon: 7, cell: { x: 0, y: 0, size: 1 } };
}

function createSquare(start: number, end: number): Ring {
  // prettier-ignore
  return [[start, start], [start, end], [end, end], [end, start], [start, start]];
}

function createOutline(type: MapOutline["type"]): MapOutline {
  const outerRings = [createSquare(0, 4), createSquare(10, 14)];
  return { key: type, type, outerRings, innerRings: [createSquare(11, 12)] };
}

const findElements = (type: string) => screen.container.queryAll((node) => node.type === type);
const getMapProps = () => findElements("MapView")[0]!.props;
const getMarkerIds = () => findElements("Marker").map((marker) => marker.props.identifier);
const emitMapEvent = (name: string, payload?: unknown) => act(() => getMapProps()[name](payload));
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTime(durationMs));

function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(() => calls.forEach(([, listener]) => listener(state)));
}

const i18n = createI18n("en");

function EnglishProvider({ children }: PropsWithChildren) {
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

async function renderMap(overrides: Partial<MapBackgroundProps> = {}) {
  const ref = createRef<MapHandle>();
  const props = {
    initialCamera: { lat: 50, lon: 10, zoom: 4 },
    size: { width: 390, height: 844 },
    markers: [],
    outlines: [],
    userPosition: null,
    isInteractive: true,
    bottomInset: 120,
    onCameraChange: jest.fn(),
    onMarkerPress: jest.fn(),
    onTilesStatusChange: jest.fn(),
    ...overrides,
  };
  await render(<ProviderMap {...props} ref={ref} />, { wrapper: EnglishProvider });
  return {
    ...props,
    moveCamera: () => act(() => ref.current!.moveCamera(TARGET_CAMERA)),
    setMarkers: (markers: MapMarker[]) =>
      screen.rerender(<ProviderMap {...props} ref={ref} markers={markers} />),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = "active";
});
afterEach(() => {
  jest.useRealTimers();
});

describe("camera", () => {
  it("animates a move and reports its target", async () => {
    const map = await renderMap();
    await emitMapEvent("onMapReady");
    await map.moveCamera();
    const command = IS_ANDROID ? mockCommands.animateCamera : mockCommands.animateToRegion;
    expect(command.mock.lastCall?.[0]).toMatchObject(
      IS_ANDROID ? { center: TARGET_CENTER, zoom: 15 } : TARGET_CENTER,
    );
    expect(map.onCameraChange).toHaveBeenCalledWith(TARGET_CAMERA);
  });

  it("defers a move until the map is ready", async () => {
    const command = IS_ANDROID ? mockCommands.setCamera : mockCommands.animateToRegion;
    const map = await renderMap();
    await map.moveCamera();
    expect(command).not.toHaveBeenCalled();
    await emitMapEvent("onMapReady");
    expect(command.mock.lastCall?.[0]).toMatchObject(
      IS_ANDROID ? { center: TARGET_CENTER } : TARGET_CENTER,
    );
  });

  it("reports the end of a gesture as a camera", async () => {
    const map = await renderMap({ size: { width: 256, height: 844 } });
    await emitMapEvent("onMapReady");
    const region = { latitude: 0, longitude: 7, latitudeDelta: 40, longitudeDelta: 45 };
    await emitMapEvent("onRegionChangeComplete", region);
    expect(map.onCameraChange).toHaveBeenCalledWith({ lat: expect.closeTo(0), lon: 7, zoom: 3 });
  });

  it("creates a new view at the latest camera after a reattach", async () => {
    const map = await renderMap();
    await emitMapEvent("onMapReady");
    await map.moveCamera();
    await emitMapEvent("onMapReady");
    const { initialCamera, initialRegion } = getMapProps();
    expect(IS_ANDROID ? initialCamera.center : initialRegion).toMatchObject(TARGET_CENTER);
  });

  it("pads top and bottom equally, counting the safe area that iOS adds", async () => {
    await renderMap();
    await emitMapEvent("onMapReady");
    expect(getMapProps().mapPadding).toMatchObject(
      IS_ANDROID ? { top: 120, bottom: 120 } : { top: 120 - 59, bottom: 120 - 34 },
    );
  });

  it("takes no gestures as a static extract", async () => {
    await renderMap({ isInteractive: false });
    expect(getMapProps()).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
    expect(screen.root).toHaveStyle({ pointerEvents: "none" });
  });
});

describe("tiles", () => {
  it("reports a failure after 10 s on Android only", async () => {
    const map = await renderMap();
    await advanceTime(9_999);
    expect(map.onTilesStatusChange).not.toHaveBeenCalled();
    await advanceTime(1);
    expect(jest.mocked(map.onTilesStatusChange).mock.calls).toEqual(IS_ANDROID ? [["failed"]] : []);
  });

  it("reports no failure once the tiles are loaded", async () => {
    const map = await renderMap();
    await emitMapEvent("onMapLoaded");
    await advanceTime(20_000);
    expect(jest.mocked(map.onTilesStatusChange).mock.calls).toEqual([["loaded"]]);
  });

  it("reports no failure in the background", async () => {
    const map = await renderMap();
    await setAppState("background");
    await advanceTime(20_000);
    expect(map.onTilesStatusChange).not.toHaveBeenCalled();
  });
});

describe("markers", () => {
  it("reports the pressed marker", async () => {
    const map = await renderMap({ markers: ["a", "b"].map(createCluster) });
    await emitMapEvent("onMarkerPress", { nativeEvent: { id: "b" } });
    expect(map.onMarkerPress).toHaveBeenCalledWith(createCluster("b"));
  });

  it("draws a place as a centred image", async () => {
    const place = { kind: "place", key: "CH/0", type: "vet", lat: 47, lon: 7 } as MapMarker;
    await renderMap({ markers: [place] });
    expect(findElements("Marker")[0]!.props).toMatchObject({
      image: expect.anything(),
      anchor: { x: 0.5, y: 0.5 },
      coordinate: TARGET_CENTER,
    });
  });

  it("tracks a cluster's view only until its first draw", async () => {
    await renderMap({ markers: [createCluster("a")] });
    await advanceTime(1000);
    expect(findElements("Marker")[0]!.props.tracksViewChanges).toBe(true);
    await fireEvent(
      findElements("Marker")[0]!.queryAll((node) => node.props.onLayout)[0]!,
      "layout",
    );
    await advanceTime(1000);
    expect(findElements("Marker")[0]!.props.tracksViewChanges).toBe(false);
  });

  it.each([true, false])("has a title only for a screen reader (%s)", async (isEnabled) => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(isEnabled);
    await renderMap({ markers: [createCluster("a")] });
    const { title, accessibilityLabel } = findElements("Marker")[0]!.props;
    expect(accessibilityLabel).toContain("12");
    expect(title).toBe(isEnabled ? accessibilityLabel : undefined);
  });

  it("appends new markers after the retained ones", async () => {
    const map = await renderMap({ markers: ["b", "c", "d"].map(createCluster) });
    await map.setMarkers(["a", "d", "b"].map(createCluster));
    expect(getMarkerIds()).toEqual(["b", "d", "a"]);
  });

  it("renders no retained marker again after a 10 px pan", async () => {
    const createMarkers = () => [
      createCluster("a"),
      { kind: "place", key: "CH/0", type: "vet", lat: 47, lon: 7 } as MapMarker,
    ];
    // Each render of `ProviderMarker` creates a new `coordinate` object.
    const getCoordinates = () => findElements("Marker").map((marker) => marker.props.coordinate);
    const map = await renderMap({ initialCamera: TARGET_CAMERA, markers: createMarkers() });
    await emitMapEvent("onMapReady");
    const [clusterCoordinate, placeCoordinate] = getCoordinates();
    const degreesPerPixel = 360 / getWorldSizePx(TARGET_CAMERA.zoom);

    await emitMapEvent("onRegionChangeComplete", {
      latitude: TARGET_CENTER.latitude,
      longitude: TARGET_CENTER.longitude + 10 * degreesPerPixel,
      latitudeDelta: map.size.height * degreesPerPixel,
      longitudeDelta: map.size.width * degreesPerPixel,
    });
    await map.setMarkers([...createMarkers(), createCluster("b")]);

    expect(map.onCameraChange).toHaveBeenCalledTimes(1);
    expect(getMarkerIds()).toEqual(["a", "CH/0", "b"]);
    expect(getCoordinates()[0]).toBe(clusterCoordinate);
    expect(getCoordinates()[1]).toBe(placeCoordinate);
  });

  it("defers marker changes until the app is in the foreground", async () => {
    const map = await renderMap({ markers: [createCluster("a")] });
    await setAppState("background");
    await map.setMarkers([createCluster("b")]);
    expect(getMarkerIds()).toEqual(["a"]);
    await setAppState("active");
    expect(getMarkerIds()).toEqual(["b"]);
  });

  it("draws userPosition without the provider's location layer", async () => {
    await renderMap({ userPosition: { lat: 47, lon: 7, accuracyM: 5 } });
    expect(findElements("Marker")[0]!.props.coordinate).toEqual(TARGET_CENTER);
    expect(getMapProps().showsUserLocation).toBeUndefined();
  });
});

describe("outlines", () => {
  it("assigns a hole to the outer ring that contains it", async () => {
    await renderMap({ outlines: [createOutline("offLeash")] });
    await advanceTime(1000);
    expect(findElements("Polygon").map(({ props }) => props.holes.length)).toEqual([0, 1]);
    expect(findElements("Polygon")[1]!.props.coordinates).toHaveLength(5);
  });

  it.each([
    ["offLeash", "#15803D", 0],
    ["leashZone", "transparent", 3],
  ] as const)("strokes %s in %s, with %d dashed lines", async (type, strokeColor, lineCount) => {
    await renderMap({ outlines: [createOutline(type)] });
    const dashedLines = findElements("Polyline").filter(({ props }) => props.lineDashPattern);
    expect(findElements("Polygon")[0]!.props.strokeColor).toBe(strokeColor);
    expect(dashedLines).toHaveLength(lineCount);
  });
});
