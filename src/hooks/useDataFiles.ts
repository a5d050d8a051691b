import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useRepositories } from "@/context/DataContext";
import type { RegionIndex } from "@/services/regions/regionIndex";
import type { TownsFile } from "@/services/towns/townsFile";
import type { Manifest } from "@/types/manifest";

export function useManifest(): UseQueryResult<Manifest> {
  const { places } = useRepositories();
  return useQuery({ queryKey: ["manifest"], queryFn: places.loadManifest });
}

export function useRegionIndex(): UseQueryResult<RegionIndex> {
  const { loadRegionIndex } = useRepositories();
  return useQuery({ queryKey: ["regionIndex"], queryFn: loadRegionIndex });
}

export function useTowns(): UseQueryResult<TownsFile> {
  const { loadTowns } = useRepositories();
  return useQuery({ queryKey: ["towns"], queryFn: loadTowns });
}
