import * as Haptics from "expo-haptics";
import { useEffect, useState } from "react";
import { startCprCues, type CprCue, type CprMode } from "@/services/emergency/cprCues";

function playHaptic({ kind }: CprCue): void {
  if (kind === "compression") void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
  else void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
}

/** The current cue, or null unless `isRunning`. Each cue also plays a haptic. */
export function useCprCue(mode: CprMode, isRunning: boolean): CprCue | null {
  const [cue, setCue] = useState<CprCue | null>(null);

  useEffect(() => {
    if (!isRunning) return;
    const stopCues = startCprCues(mode, (nextCue) => {
      playHaptic(nextCue);
      setCue(nextCue);
    });
    return () => {
      stopCues();
      setCue(null);
    };
  }, [mode, isRunning]);

  return cue;
}
