import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createContext, useState, type ReactElement, type ReactNode } from "react";
import { createRepositories, type Repositories } from "@/services/data/repositories";
import { useDependencies } from "./DependenciesContext";
import { useRequiredContext } from "./useRequiredContext";

const DataContext = createContext<Repositories | null>(null);

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read bundled files: they need no network, never change, and the repositories cache
      // the files. Dropping unused results keeps a past failure from reappearing.
      queries: {
        networkMode: "always",
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
        structuralSharing: false,
      },
    },
  });
}

export function DataProvider({ children }: { children: ReactNode }): ReactElement {
  const dependencies = useDependencies();
  const [repositories] = useState(() => createRepositories(dependencies));
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <DataContext value={repositories}>{children}</DataContext>
    </QueryClientProvider>
  );
}

export function useRepositories(): Repositories {
  return useRequiredContext(DataContext, "DataContext");
}
