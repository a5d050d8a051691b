import { useCallback, useLayoutEffect, useRef } from "react";

/** A function of constant identity that calls the latest `callback`, for memoised children. */
export function useStableCallback<Argument>(
  callback: (argument: Argument) => void,
): (argument: Argument) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((argument) => callbackRef.current(argument), []);
}
