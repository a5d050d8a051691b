import { useState } from "react";
import { useSettings } from "@/context/SettingsContext";
import { createRecordByType } from "@/services/places/placeTypes";
import type { PlaceFilters, PlaceType } from "@/types/place";

export const QUICK_FILTERS = ["offLeash", "vet", "water", "dogFriendly", "wasteBags"] as const;

export type QuickFilter = (typeof QUICK_FILTERS)[number];

interface MapFilters {
  filters: PlaceFilters;
  quickFilter: QuickFilter | null;
  toggleQuickFilter: (quickFilter: QuickFilter) => void;
  updateFilters: (changes: Partial<PlaceFilters>) => void;
}

function matchesQuickFilter(type: PlaceType, quickFilter: QuickFilter): boolean {
  // A dog zone is a fenced off-leash area.
  return type === quickFilter || (quickFilter === "offLeash" && type === "dogZone");
}

/** A quick filter shows one kind of place for the moment and leaves the stored filters as they are. */
export function useMapFilters(): MapFilters {
  const settings = useSettings();
  const [quickFilter, setQuickFilter] = useState<QuickFilter | null>(null);
  const filters = quickFilter
    ? createRecordByType((type) => matchesQuickFilter(type, quickFilter))
    : settings.filters;
  return {
    filters,
    quickFilter,
    toggleQuickFilter: (selected) => setQuickFilter(selected === quickFilter ? null : selected),
    updateFilters: (changes) => {
      settings.updateFilters(quickFilter ? { ...filters, ...changes } : changes);
      setQuickFilter(null);
    },
  };
}
