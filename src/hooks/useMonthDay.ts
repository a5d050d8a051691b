import { getLocalTime } from "@/services/time/localTime";
import { useCurrentDate } from "./useCurrentDate";

/** Today on the device's calendar, as `MM-DD`. */
export function useMonthDay(): string {
  return getLocalTime(useCurrentDate()).monthDay;
}
