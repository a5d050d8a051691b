import type { FixQuality, LocationService, Position } from "./locationService";

export const LOCATION_TIMEOUT_MS = 8000;

/** Indoors a new fix often fails, and the vet list must not vanish because of that. */
const MAX_KEPT_FIX_AGE_MS = 15 * 60_000;

export type LocationStatus =
  /** The permission has not been read yet. */
  "checking" | "notAsked" | "locating" | "ready" | "denied" | "switchedOff" | "timedOut";

export interface LocationState {
  status: LocationStatus;
  /** Set when `status` is `ready`. A recent fix also stays through `locating` and `timedOut`. */
  position: Position | null;
}

/** Observable foreground position. The functions never reject. */
export interface LocationTracker {
  getState: () => LocationState;
  subscribe: (listener: () => void) => () => void;
  /** Takes a new fix if the permission is granted. Never shows a system dialog. */
  refreshPosition: () => Promise<void>;
  refreshPrecisePosition: () => Promise<void>;
  /** Shows the system dialog, then takes a fix. */
  requestPosition: () => Promise<void>;
}

export function createLocationTracker(service: LocationService): LocationTracker {
  const listeners = new Set<() => void>();
  let state: LocationState = { status: "checking", position: null };
  let latestAttemptId = 0;
  let fixTimeMs = 0;

  const getRecentPosition = () =>
    Date.now() - fixTimeMs <= MAX_KEPT_FIX_AGE_MS ? state.position : null;

  async function locateDevice(
    getPermission: LocationService["getPermission"],
    quality: FixQuality,
  ): Promise<void> {
    const attemptId = ++latestAttemptId;
    const setState = (status: LocationStatus, position: Position | null = null) => {
      if (attemptId !== latestAttemptId) return;
      if (status === "ready") fixTimeMs = Date.now();
      state = { status, position };
      listeners.forEach((listener) => listener());
    };

    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      const permission = await getPermission();
      if (permission === "undetermined") return setState("notAsked");
      // iOS also reports `denied` when location is switched off for the whole device.
      if (permission === "denied")
        return setState((await service.isEnabled()) ? "denied" : "switchedOff");
      setState("locating", getRecentPosition());
      // The platform call can hang. It is not cancelled, so a late fix still arrives below.
      timer = setTimeout(() => setState("timedOut", getRecentPosition()), LOCATION_TIMEOUT_MS);
      if (!(await service.isEnabled())) return setState("switchedOff");
      setState("ready", await service.getPosition(quality));
    } catch {
      setState("timedOut", getRecentPosition());
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    refreshPosition: () => locateDevice(service.getPermission, "quick"),
    refreshPrecisePosition: () => locateDevice(service.getPermission, "precise"),
    requestPosition: () => locateDevice(service.requestPermission, "quick"),
  };
}
