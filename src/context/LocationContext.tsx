import {
  createContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from "react";
import { AppState } from "react-native";
import {
  createLocationTracker,
  type LocationState,
  type LocationTracker,
} from "@/services/location/locationTracker";
import type { Town } from "@/types/geography";
import { useDependencies } from "./DependenciesContext";
import { useRequiredContext } from "./useRequiredContext";

interface LocationContextValue
  extends LocationState, Omit<LocationTracker, "getState" | "subscribe"> {
  /** The town that the user picked in place of a position. Never stored. */
  chosenTown: Town | null;
  setChosenTown: (town: Town | null) => void;
}

const LocationContext = createContext<LocationContextValue | null>(null);

export function LocationProvider({ children }: { children: ReactNode }): ReactElement {
  const { locationService } = useDependencies();
  const [tracker] = useState(() => createLocationTracker(locationService));
  const [chosenTown, setChosenTown] = useState<Town | null>(null);
  const state = useSyncExternalStore(tracker.subscribe, tracker.getState);

  useEffect(() => {
    void tracker.refreshPosition();
    // While the app was in the background, the user may have moved or changed the permission.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void tracker.refreshPosition();
    });
    return () => subscription.remove();
  }, [tracker]);

  const value = useMemo(() => {
    const { refreshPosition, refreshPrecisePosition, requestPosition } = tracker;
    return {
      ...state,
      refreshPosition,
      refreshPrecisePosition,
      requestPosition,
      chosenTown,
      setChosenTown,
    };
  }, [state, tracker, chosenTown]);

  return <LocationContext value={value}>{children}</LocationContext>;
}

export function useLocation(): LocationContextValue {
  return useRequiredContext(LocationContext, "LocationContext");
}
