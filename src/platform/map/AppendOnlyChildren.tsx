import { useState, type ReactElement, type ReactNode } from "react";
import { useIsInBackground } from "./useSystemState";

interface AppendOnlyChildrenProps {
  /** Each element has a unique key. */
  elements: readonly ReactElement[];
}

function orderByFirstAppearance(
  previous: readonly ReactElement[],
  next: readonly ReactElement[],
): ReactElement[] {
  const nextByKey = new Map(next.map((element) => [element.key, element]));
  const previousKeys = new Set(previous.map((element) => element.key));
  return [
    ...previous.flatMap((element) => nextByKey.get(element.key) ?? []),
    ...next.filter((element) => !previousKeys.has(element.key)),
  ];
}

/**
 * react-native-maps 1.27 on Android (`MapView.safeAddFeature`) loses track of its children when one
 * is inserted before another or while the activity is paused, and then never removes them. So new
 * elements are appended, and changes wait for the foreground. For the same reason no child may set
 * `zIndex`, by which React Native reorders native views.
 */
export function AppendOnlyChildren({ elements }: AppendOnlyChildrenProps): ReactNode {
  const isInBackground = useIsInBackground();
  const [rendered, setRendered] = useState<Record<"source" | "ordered", readonly ReactElement[]>>({
    source: [],
    ordered: [],
  });
  if (elements !== rendered.source && !isInBackground) {
    setRendered({ source: elements, ordered: orderByFirstAppearance(rendered.ordered, elements) });
  }
  return rendered.ordered;
}
