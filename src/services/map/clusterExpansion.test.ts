import fc from "fast-check";
import { getTypeMask } from "@/services/places/placeTypes";
import { toGridX, toGridY } from "@/services/spatial/grid";
import type { Coordinates } from "@/types/geometry";
import { BERN, createPlace } from "../../../test/fixtures/places";
import {
  createCountryPoints,
  PHONE_SIZE,
  placesArbitrary,
  typesArbitrary,
  viewArbitrary,
} from "../../../test/support/spatialArbitraries";
import { getCameraBounds, MAX_ZOOM } from "./camera";
import { expandCluster } from "./clusterExpansion";
import { getMapMarkers, type ClusterMarker } from "./clusters";

const WORLD_BOUNDS = { south: -85, west: -180, north: 85, east: 180 };

function isInCell({ lat, lon }: Coordinates, { x, y, size }: ClusterMarker["cell"]): boolean {
  return (
    toGridX(lon) >= x && toGridX(lon) < x + size && toGridY(lat) >= y && toGridY(lat) < y + size
  );
}

test("zooms to a view that shows all members in several markers, or lists inseparable members", () => {
  fc.assert(
    fc.property(
      placesArbitrary,
      viewArbitrary,
      typesArbitrary,
      (places, { bounds, camera }, types) => {
        const countries = createCountryPoints(places);
        const typeMask = getTypeMask(types);
        const clusters = getMapMarkers(countries, bounds, camera.zoom, typeMask).filter(
          (marker) => marker.kind === "cluster",
        );
        for (const cluster of clusters) {
          const expansion = expandCluster(countries, cluster, typeMask, PHONE_SIZE);
          const [nextBounds, nextZoom] =
            expansion.kind === "zoom"
              ? [getCameraBounds(expansion.camera, PHONE_SIZE), expansion.camera.zoom]
              : [WORLD_BOUNDS, MAX_ZOOM];
          const members = places.filter(
            (place) => types.includes(place.type) && isInCell(place, cluster.cell),
          );
          const counts = getMapMarkers(
            createCountryPoints(members),
            nextBounds,
            nextZoom,
            typeMask,
          ).map((marker) => (marker.kind === "cluster" ? marker.count : 1));
          expect(counts.reduce((sum, count) => sum + count, 0)).toBe(cluster.count);
          expect(counts.length > 1).toBe(expansion.kind === "zoom");
        }
      },
    ),
    { seed: 9, numRuns: 60, endOnFailure: true },
  );
});

test("lists the selected places at one position, from every country", () => {
  const countries = createCountryPoints([
    createPlace("sample-swiss", { type: "vet" }),
    createPlace("sample-hidden", { type: "water" }),
    createPlace("sample-french", { type: "vet", countryCode: "FR" }),
  ]);
  const typeMask = getTypeMask(["vet"]);
  const [cluster] = getMapMarkers(
    countries,
    getCameraBounds({ ...BERN, zoom: 5 }, PHONE_SIZE),
    5,
    typeMask,
  );

  expect(expandCluster(countries, cluster as ClusterMarker, typeMask, PHONE_SIZE)).toEqual({
    kind: "list",
    refs: [
      { countryCode: "CH", index: 0 },
      { countryCode: "FR", index: 0 },
    ],
  });
});
