import { render, screen } from "@testing-library/react-native";
import { Platform, StyleSheet } from "react-native";
import { AppText } from "./AppText";

/** Half of what a 35 px line lacks of Baloo 2's own line height at 27 px. */
const TITLE_OFFSET = Platform.OS === "ios" ? 4.127 : 0;

test.each([
  ["title", "Österreich", TITLE_OFFSET],
  ["title", "Αθήνα", 0],
  ["title", "Київ", 0],
  ["body", "Österreich", 0],
] as const)("%s %s moves down by %d px in the same space", async (preset, text, expectedOffset) => {
  await render(<AppText preset={preset}>{text}</AppText>);
  const style = StyleSheet.flatten(screen.getByText(text).props.style);
  expect(style.paddingTop ?? 0).toBeCloseTo(expectedOffset);
  expect(style.marginBottom ?? 0).toBeCloseTo(-expectedOffset);
});
