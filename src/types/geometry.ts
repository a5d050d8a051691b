/** WGS 84 position in degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

/** Rectangle in degrees, edges included. It never crosses the antimeridian. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export type Vertex = [lat: number, lon: number];

/** Closed ring: the last vertex repeats the first. */
export type Ring = Vertex[];
