import { useEffect, useState } from "react";
import { useDependencies } from "@/context/DependenciesContext";

/** Null until the first network state arrives. */
export function useIsOnline(): boolean | null {
  const { networkService } = useDependencies();
  const [isOnline, setIsOnline] = useState<boolean | null>(null);
  useEffect(() => networkService.watchConnection(setIsOnline), [networkService]);
  return isOnline;
}
