import type { Coordinates } from "./geometry";

/** A north-up view. At zoom `z` the world is `256 * 2^z` pixels wide. */
export interface Camera extends Coordinates {
  zoom: number;
}

/** Size of the map view in density-independent pixels. */
export interface MapSize {
  width: number;
  height: number;
}
