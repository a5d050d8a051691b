import { EMERGENCY_SCENES } from "./emergencyScenes";
import { MAP_SCENES } from "./mapScenes";
import { PLACE_SCENES } from "./placeScenes";
import { QUIZ_SCENES } from "./quizScenes";
import { RULES_SCENES } from "./rulesScenes";
import { SAVED_SCENES } from "./savedScenes";
import type { Scene } from "./scene";
import { SEARCH_SCENES } from "./searchScenes";
import { SETTINGS_SCENES } from "./settingsScenes";

export const SCENES: Scene[] = [
  ...MAP_SCENES,
  ...SEARCH_SCENES,
  ...PLACE_SCENES,
  ...RULES_SCENES,
  ...QUIZ_SCENES,
  ...EMERGENCY_SCENES,
  ...SAVED_SCENES,
  ...SETTINGS_SCENES,
];

export function getScene(name: string): Scene {
  const scene = SCENES.find((candidate) => candidate.name === name);
  if (!scene) throw new Error(`No scene has the name "${name}"`);
  return scene;
}
