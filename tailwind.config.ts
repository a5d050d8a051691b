import path from "node:path";
import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";
import { COLORS, RADII, type ThemeColors } from "./src/constants/theme";

function toCssVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(Object.entries(colors).map(([name, hex]) => [`--color-${name}`, hex]));
}

export default {
  content: [path.join(__dirname, "src/{app,components}/**/*.{ts,tsx}")],
  darkMode: "media",
  presets: [require("nativewind/preset")],
  theme: {
    colors: Object.fromEntries(
      Object.keys(COLORS.light).map((name) => [name, `var(--color-${name})`]),
    ),
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": toCssVariables(COLORS.light),
        "@media (prefers-color-scheme: dark)": { ":root": toCssVariables(COLORS.dark) },
      }),
    ),
  ],
} satisfies Config;
