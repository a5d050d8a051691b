import fc from "fast-check";
import { createRecordByType, getTypeMask } from "@/services/places/placeTypes";
import { fromGridSquare, getCellSize, toGridX, toGridY } from "@/services/spatial/grid";
import type { Coordinates } from "@/types/geometry";
import { PLACE_TYPES, type Place } from "@/types/place";
import { containsCoordinates, intersectsBounds } from "@/utils/bounds";
import { getWorldSizePx } from "@/utils/mercator";
import { BERN, createPlace } from "../../../test/fixtures/places";
import {
  createCountryPoints,
  PHONE_SIZE,
  placesArbitrary,
  typesArbitrary,
  viewArbitrary,
} from "../../../test/support/spatialArbitraries";
import { getCameraBounds } from "./camera";
import { countPlacesByType, getMapMarkers, getZoomStep, type MapMarker } from "./clusters";

// Shrinking a failing list of this length takes minutes.
const RUN_OPTIONS = { seed: 9, numRuns: 80, endOnFailure: true };
const ALL_TYPES = getTypeMask(PLACE_TYPES);
const BERN_BOUNDS = getCameraBounds({ ...BERN, zoom: 12 }, PHONE_SIZE);

function getCell({ lat, lon }: Coordinates, zoom: number): [x: number, y: number, size: number] {
  const size = getCellSize(getZoomStep(zoom));
  return [Math.floor(toGridX(lon) / size) * size, Math.floor(toGridY(lat) / size) * size, size];
}

function countByCell(places: Place[], zoom: number): [string, number][] {
  const counts = new Map<string, number>();
  for (const place of places) {
    const cellKey = getCell(place, zoom).join();
    counts.set(cellKey, (counts.get(cellKey) ?? 0) + 1);
  }
  return [...counts];
}

const getCount = (marker: MapMarker) => (marker.kind === "cluster" ? marker.count : 1);

describe("getMapMarkers", () => {
  it("puts one marker with the right count into each occupied cell in view, across borders", () => {
    fc.assert(
      fc.property(
        placesArbitrary,
        viewArbitrary,
        typesArbitrary,
        (places, { bounds, camera: { zoom } }, types) => {
          const markers = getMapMarkers(
            createCountryPoints(places),
            bounds,
            zoom,
            getTypeMask(types),
          );
          const expectedPlaces = places.filter(
            (place) =>
              types.includes(place.type) &&
              intersectsBounds(fromGridSquare(...getCell(place, zoom)), bounds),
          );
          expect(
            markers.map((marker) => [getCell(marker, zoom).join(), getCount(marker)]).sort(),
          ).toEqual(countByCell(expectedPlaces, zoom).sort());
        },
      ),
      RUN_OPTIONS,
    );
  });

  it("shows a single place at its own position, with its type", () => {
    fc.assert(
      fc.property(
        placesArbitrary,
        viewArbitrary,
        typesArbitrary,
        (places, { bounds, camera }, types) => {
          const formatPlace = ({
            countryCode,
            type,
            lat,
            lon,
          }: Pick<Place, "countryCode" | "type" | "lat" | "lon">) =>
            [countryCode, type, lat, lon].join();
          const markers = getMapMarkers(
            createCountryPoints(places),
            bounds,
            camera.zoom,
            getTypeMask(types),
          );
          expect(places.filter((place) => types.includes(place.type)).map(formatPlace)).toEqual(
            expect.arrayContaining(
              markers.filter((marker) => marker.kind === "place").map(formatPlace),
            ),
          );
        },
      ),
      RUN_OPTIONS,
    );
  });

  it("keeps the key and position of a marker that stays in view during a pan", () => {
    fc.assert(
      fc.property(
        placesArbitrary,
        viewArbitrary,
        fc.integer({ min: 1, max: 200 }),
        (places, { bounds, camera }, panPx) => {
          const countries = createCountryPoints(places);
          const lon = camera.lon + (360 * panPx) / getWorldSizePx(camera.zoom);
          const pannedBounds = getCameraBounds({ ...camera, lon }, PHONE_SIZE);
          const remainingMarkers = getMapMarkers(countries, bounds, camera.zoom, ALL_TYPES).filter(
            (marker) => containsCoordinates(pannedBounds, marker),
          );
          expect(getMapMarkers(countries, pannedBounds, camera.zoom, ALL_TYPES)).toEqual(
            expect.arrayContaining(remainingMarkers),
          );
        },
      ),
      RUN_OPTIONS,
    );
  });

  it("gives a cluster a new key when a filter changes its members", () => {
    const countries = createCountryPoints(
      (["vet", "vet", "water"] as const).map((type) => createPlace("sample", { type })),
    );
    const getKey = (typeMask: number) =>
      getMapMarkers(countries, BERN_BOUNDS, 12, typeMask)[0]!.key;
    expect(getKey(getTypeMask(["vet"]))).not.toBe(getKey(ALL_TYPES));
  });

  it("keeps places at one position in one cluster at the closest zoom", () => {
    const countries = createCountryPoints(Array.from({ length: 500 }, () => createPlace("sample")));
    expect(getMapMarkers(countries, BERN_BOUNDS, 19, ALL_TYPES).map(getCount)).toEqual([500]);
  });

  it.each([
    ["no countries", []],
    ["empty countries", createCountryPoints([])],
  ])("returns no marker for %s", (_label, countries) => {
    expect(getMapMarkers(countries, BERN_BOUNDS, 12, ALL_TYPES)).toEqual([]);
  });
});

describe("countPlacesByType", () => {
  it("matches a scan of the places inside the bounds", () => {
    fc.assert(
      fc.property(placesArbitrary, viewArbitrary, (places, { bounds }) => {
        const placesInView = places.filter((place) => containsCoordinates(bounds, place));
        expect(countPlacesByType(createCountryPoints(places), bounds)).toEqual(
          createRecordByType((type) => placesInView.filter((place) => place.type === type).length),
        );
      }),
      RUN_OPTIONS,
    );
  });

  it("counts zero of each type without places", () => {
    expect(countPlacesByType(createCountryPoints([]), BERN_BOUNDS)).toEqual(
      createRecordByType(() => 0),
    );
  });
});
