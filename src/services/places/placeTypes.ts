import type { TypeMask } from "@/services/spatial/pointIndex";
import { PLACE_TYPES, type PlaceFilters, type PlaceType } from "@/types/place";

export const RESTRICTIVE_TYPES: readonly PlaceType[] = [
  "leashZone",
  "noDogZone",
  "wildlifeSanctuary",
];

export function isRestrictiveType(type: PlaceType): boolean {
  return RESTRICTIVE_TYPES.includes(type);
}

export function getTypeMask(types: readonly PlaceType[]): TypeMask {
  return types.reduce((mask, type) => mask | (1 << PLACE_TYPES.indexOf(type)), 0);
}

export function getEnabledTypes(filters: PlaceFilters): PlaceType[] {
  return PLACE_TYPES.filter((type) => filters[type]);
}

export function createRecordByType<Value>(
  getValue: (type: PlaceType, typeCode: number) => Value,
): Record<PlaceType, Value> {
  const entries = PLACE_TYPES.map((type, typeCode) => [type, getValue(type, typeCode)]);
  return Object.fromEntries(entries) as Record<PlaceType, Value>;
}
