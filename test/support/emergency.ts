import { screen } from "@testing-library/react-native";
import { renderApp, type RenderOptions } from "./renderApp";

export async function renderEmergency(options?: RenderOptions): ReturnType<typeof renderApp> {
  const app = await renderApp(options);
  await app.openTab("Emergency");
  return app;
}

export function countSteps(): number {
  return screen.queryAllByLabelText(/^Step \d: /).length;
}

/** Names of the listed vets in display order. Pinned rows have no Directions button. */
export async function findListedVetNames(): Promise<string[]> {
  const labelPrefix = /^Directions to /;
  const buttons = await screen.findAllByRole("button", { name: labelPrefix });
  return buttons.map((button) => button.props.accessibilityLabel.replace(labelPrefix, ""));
}
