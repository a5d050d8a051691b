import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useDependencies } from "@/context/DependenciesContext";

const REFRESH_INTERVAL_MS = 30_000;

/** The current time, refreshed periodically and when the app returns to the foreground. */
export function useCurrentDate(): Date {
  const { getCurrentDate } = useDependencies();
  const [date, setDate] = useState(getCurrentDate);

  useEffect(() => {
    const refreshDate = () => setDate(getCurrentDate());
    const timer = setInterval(refreshDate, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", refreshDate);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [getCurrentDate]);

  return date;
}
