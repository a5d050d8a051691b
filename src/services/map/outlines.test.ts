import fc from "fast-check";
import { decodeShapeFile } from "@/services/data/shapeFile";
import { encodeOutlinesFile } from "@/services/places/outlinesFile";
import { getTypeMask } from "@/services/places/placeTypes";
import { sortByMortonOrder } from "@/services/spatial/pointIndex";
import type { Coordinates, Ring } from "@/types/geometry";
import { PLACE_TYPES, type Place } from "@/types/place";
import { getVertexBounds, intersectsBounds } from "@/utils/bounds";
import { BERN, createPlace } from "../../../test/fixtures/places";
import {
  createCountryPoints,
  PHONE_SIZE,
  typesArbitrary,
} from "../../../test/support/spatialArbitraries";
import { getCameraBounds } from "./camera";
import { getMapOutlines, MAX_OUTLINE_VERTEX_COUNT, type MapOutline } from "./outlines";

const ALL_TYPES = getTypeMask(PLACE_TYPES);

/** A place whose outline is a regular polygon. */
function createArea(
  center: Coordinates,
  radiusDegrees: number,
  vertexCount = 8,
  fields: Partial<Place> = {},
): Place {
  const outline: Ring = Array.from({ length: vertexCount + 1 }, (_item, index) => {
    const angle = (2 * Math.PI * (index % vertexCount)) / vertexCount;
    return [
      Number((center.lat + radiusDegrees * Math.sin(angle)).toFixed(6)),
      Number((center.lon + radiusDegrees * Math.cos(angle)).toFixed(6)),
    ];
  });
  return createPlace("sample-area", { ...center, outline, ...fields });
}

const getViewBounds = (zoom: number) => getCameraBounds({ ...BERN, zoom }, PHONE_SIZE);

function getOutlinesAtBern(places: Place[], zoom: number, typeMask = ALL_TYPES): MapOutline[] {
  const points = createCountryPoints(places)[0]!;
  const shapes = decodeShapeFile(encodeOutlinesFile(sortByMortonOrder(places)));
  return getMapOutlines([{ points, shapes }], getViewBounds(zoom), zoom, typeMask);
}

test("returns the outlines of the selected types that reach into the view", () => {
  const offset = fc.integer({ min: -500, max: 500 }).map((value) => value / 1e4);
  const area = fc
    .tuple(
      offset,
      offset,
      fc.integer({ min: 1, max: 300 }),
      fc.constantFrom(...PLACE_TYPES),
      fc.boolean(),
    )
    .map(([latOffset, lonOffset, radius, type, hasOutline]) => {
      const center = { lat: BERN.lat + latOffset, lon: BERN.lon + lonOffset };
      return hasOutline
        ? createArea(center, radius / 1e4, 8, { type })
        : createPlace("sample-point", center);
    });
  const areas = fc.noBias(fc.array(area, { maxLength: 120, size: "max" }));
  fc.assert(
    fc.property(areas, fc.integer({ min: 13, max: 19 }), typesArbitrary, (places, zoom, types) => {
      const expected = places
        .filter(
          ({ type, outline }) =>
            types.includes(type) &&
            outline &&
            intersectsBounds(getVertexBounds(outline), getViewBounds(zoom)),
        )
        .map(({ type, outline }) => [type, outline![0]]);
      const outlines = getOutlinesAtBern(places, zoom, getTypeMask(types));
      expect(outlines.map(({ type, outerRings }) => [type, outerRings[0]![0]]).sort()).toEqual(
        expected.sort(),
      );
    }),
    { seed: 9, numRuns: 100 },
  );
});

test("returns an outline of which only an edge is in view", () => {
  expect(
    getOutlinesAtBern([createArea({ lat: BERN.lat, lon: BERN.lon + 0.2 }, 0.2)], 16),
  ).toHaveLength(1);
});

test.each([
  [12.9, 0],
  [12.9999, 1],
  [13, 1],
])("at zoom %s returns %s outlines", (zoom, outlineCount) => {
  expect(getOutlinesAtBern([createArea(BERN, 0.002)], zoom)).toHaveLength(outlineCount);
});

test("keeps holes and further outer rings", () => {
  const rings = {
    innerRings: [createArea(BERN, 0.001).outline!],
    extraOuterRings: [createArea({ ...BERN, lat: 46.96 }, 0.001).outline!],
  };
  const place = createArea(BERN, 0.002, 8, rings);
  expect(getOutlinesAtBern([place], 17)).toMatchObject([
    { outerRings: [place.outline, ...rings.extraOuterRings], innerRings: rings.innerRings },
  ]);
});

test("stays within the vertex limit and keeps the largest outline", () => {
  const places = Array.from({ length: 60 }, (_item, index) =>
    createArea(BERN, 0.02 + index / 1e4, 1000),
  );
  const outlines = getOutlinesAtBern(places, 16);
  expect(outlines.flatMap((outline) => outline.outerRings.flat()).length).toBeLessThanOrEqual(
    MAX_OUTLINE_VERTEX_COUNT,
  );
  expect(outlines[0]!.outerRings[0]![0]).toEqual(places.at(-1)!.outline![0]);
});
