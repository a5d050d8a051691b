import { useDebounce } from "use-debounce";

const LIST_DELAY_MS = 30;

/**
 * `text`, a moment later, so that the field shows a keystroke before the list renders.
 * `useDeferredValue` does not fit: FlashList changes its layouts during render, and throws when that
 * render is interrupted.
 */
export function useDebouncedText(text: string): string {
  const [debouncedText] = useDebounce(text, LIST_DELAY_MS);
  return debouncedText;
}
