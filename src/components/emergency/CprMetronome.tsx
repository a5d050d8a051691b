import { useKeepAwake } from "expo-keep-awake";
import CirclePlay from "lucide-react-native/icons/circle-play";
import CircleStop from "lucide-react-native/icons/circle-stop";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/core/AppText";
import { Button } from "@/components/core/Button";
import { Card } from "@/components/core/Card";
import { SegmentedControl } from "@/components/core/SegmentedControl";
import { useCprCue } from "@/hooks/useCprCue";
import { CPR_MODES, type CprMode } from "@/services/emergency/cprCues";
import { CprDial } from "./CprDial";

/** Keeps the screen awake while mounted. Unmounting stops the beat. */
export function CprMetronome(): ReactElement {
  const { t } = useTranslation();
  const [mode, setMode] = useState<CprMode>("withBreaths");
  const [isRunning, setIsRunning] = useState(false);
  const cue = useCprCue(mode, isRunning);
  // Deactivation rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Card className="gap-3 p-4">
      <CprDial cue={cue} />
      <Button
        variant={isRunning ? "neutral" : "emergency"}
        icon={isRunning ? CircleStop : CirclePlay}
        label={t(isRunning ? "emergency.cpr.stop" : "emergency.cpr.start")}
        onPress={() => setIsRunning(!isRunning)}
      />
      <AppText preset="bodyStrong" className="text-center">
        {t(`emergency.cpr.hints.${mode}`)}
      </AppText>
      <SegmentedControl
        label={t("emergency.cpr.modeLabel")}
        options={CPR_MODES.map((value) => ({ value, label: t(`emergency.cpr.modes.${value}`) }))}
        selectedValue={mode}
        onSelect={setMode}
      />
    </Card>
  );
}
