import { keepPreviousData, useQuery, type QueryKey } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";

const PREVIOUS_RESULT_TIMEOUT_MS = 200;

export interface SearchQuery<Result> {
  /** Undefined while loading and after an error. */
  result: Result | undefined;
  isLoading: boolean;
  isError: boolean;
  retry: () => void;
}

/**
 * A query whose `queryKey` changes with each keystroke. A late result of an earlier key is dropped.
 * The previous result remains for `PREVIOUS_RESULT_TIMEOUT_MS`, so that typing does not flicker.
 */
export function useSearchQuery<Result>(
  queryKey: QueryKey,
  queryFn: () => Promise<Result>,
): SearchQuery<Result> {
  const { data, isPlaceholderData, isError, refetch } = useQuery({
    queryKey,
    queryFn,
    placeholderData: keepPreviousData,
  });
  const [isTimedOut] = useDebounce(isPlaceholderData, PREVIOUS_RESULT_TIMEOUT_MS);
  const result = isPlaceholderData && isTimedOut ? undefined : data;
  return {
    result,
    isLoading: result === undefined && !isError,
    isError,
    retry: () => void refetch(),
  };
}
