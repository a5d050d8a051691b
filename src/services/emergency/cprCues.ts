export const COMPRESSIONS_PER_MINUTE = 110;
export const CUE_COUNTS = { compression: 30, breath: 2 } as const;

const COMPRESSION_INTERVAL_MS = 60_000 / COMPRESSIONS_PER_MINUTE;
const BREATH_INTERVAL_MS = 2000;
const COMPRESSION_PHASE_MS = CUE_COUNTS.compression * COMPRESSION_INTERVAL_MS;
const BREATH_PHASE_MS = CUE_COUNTS.breath * BREATH_INTERVAL_MS;

export const CPR_MODES = ["withBreaths", "compressionsOnly"] as const;

export type CprMode = (typeof CPR_MODES)[number];

export interface CprCue {
  kind: keyof typeof CUE_COUNTS;
  /** From 1 to `CUE_COUNTS[kind]`. */
  count: number;
  /** When the next cue is due, in milliseconds since the start. */
  endMs: number;
}

function getCprCue(elapsedMs: number, mode: CprMode): CprCue {
  const cycleMs = COMPRESSION_PHASE_MS + (mode === "withBreaths" ? BREATH_PHASE_MS : 0);
  const cycleOffsetMs = elapsedMs % cycleMs;
  const isBreath = cycleOffsetMs >= COMPRESSION_PHASE_MS;
  const phaseOffsetMs = isBreath ? cycleOffsetMs - COMPRESSION_PHASE_MS : cycleOffsetMs;
  const intervalMs = isBreath ? BREATH_INTERVAL_MS : COMPRESSION_INTERVAL_MS;
  const count = Math.floor(phaseOffsetMs / intervalMs) + 1;
  return {
    kind: isBreath ? "breath" : "compression",
    count,
    endMs: elapsedMs - phaseOffsetMs + count * intervalMs,
  };
}

/**
 * Calls `onCue` now and at every further cue, and returns the function that stops it. Each delay
 * is derived from the start time, so a late timer does not shift the cues after it.
 */
export function startCprCues(mode: CprMode, onCue: (cue: CprCue) => void): () => void {
  const startMs = performance.now();
  const getElapsedMs = () => performance.now() - startMs;
  let timer: ReturnType<typeof setTimeout>;

  function emitCue(dueMs: number): void {
    // A timer that fires before `dueMs` must not repeat the previous cue.
    const cue = getCprCue(Math.max(getElapsedMs(), dueMs), mode);
    const nextDueMs = Math.round(cue.endMs) + 1;
    timer = setTimeout(() => emitCue(nextDueMs), nextDueMs - getElapsedMs());
    onCue(cue);
  }

  emitCue(0);
  return () => clearTimeout(timer);
}
