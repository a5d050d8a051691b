import type { Coordinates } from "@/types/geometry";

export interface Position extends Coordinates {
  /** Radius of uncertainty in metres; null when the platform gives none. */
  accuracyM: number | null;
}

/** An approximate permission counts as `granted`. */
export type LocationPermission = "granted" | "denied" | "undetermined";

/** A `precise` fix can take several seconds longer than a `quick` one. */
export type FixQuality = "quick" | "precise";

export interface LocationService {
  /** Never shows a system dialog. */
  getPermission: () => Promise<LocationPermission>;
  /** Shows the system dialog for foreground location. */
  requestPermission: () => Promise<LocationPermission>;
  /** False when location is switched off for the whole device. */
  isEnabled: () => Promise<boolean>;
  /** May reject, or never settle. */
  getPosition: (quality?: FixQuality) => Promise<Position>;
}
