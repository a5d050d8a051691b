import type { Publication } from "../publication";
import { berlinDogAreas } from "./berlin";
import { hamburgOffLeashAreas } from "./hamburg";
import { viennaBagDispensers, viennaDogZones, viennaFountains } from "./vienna";
import { zurichDogZones } from "./zurich";

export const PUBLICATIONS: readonly Publication[] = [
  berlinDogAreas,
  hamburgOffLeashAreas,
  viennaBagDispensers,
  viennaDogZones,
  viennaFountains,
  zurichDogZones,
];
