import { useColorScheme } from "react-native";
import { COLORS, type ColorScheme, type ThemeColors } from "@/constants/theme";

/** Tokens as values, for components that take no `className`. */
export function useTheme(): { scheme: ColorScheme; colors: ThemeColors } {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  return { scheme, colors: COLORS[scheme] };
}
