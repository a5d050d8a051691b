import fc from "fast-check";
import { sortByMortonOrder } from "@/services/spatial/pointIndex";
import type { Town } from "@/types/geography";
import { coordinatesArbitrary } from "../../../test/support/spatialArbitraries";
import { decodeTownsFile, encodeTownsFile, readTown } from "./townsFile";

const text = fc.string({ unit: "binary" });

const fieldsArbitrary = fc.record<Omit<Town, "lat" | "lon">>({
  id: text,
  name: text,
  altNames: fc.array(text),
  district: fc.option(text),
  isCityDistrict: fc.boolean(),
  population: fc.nat(20_000_000),
  countryCode: fc.constantFrom("DE", "GR"),
  regionId: fc.constantFrom(null, "DE-BY"),
});

test("restores every field of every town", () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fieldsArbitrary, coordinatesArbitrary), { maxLength: 100, size: "max" }),
      (rows) => {
        const towns = sortByMortonOrder(
          rows.map(([fields, coordinates]) => ({ ...fields, ...coordinates })),
        );
        const townsFile = decodeTownsFile(encodeTownsFile(towns));
        expect(towns.map((_town, index) => readTown(townsFile, index))).toEqual(towns);
      },
    ),
    { seed: 9, numRuns: 40 },
  );
});
