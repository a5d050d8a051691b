import type { ReactElement } from "react";
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from "react-native";
import { FONT_FAMILIES, type ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

const { display, regular, strong, heavy } = FONT_FAMILIES;

export const TEXT_PRESETS = {
  hero: { fontFamily: display, fontSize: 32, lineHeight: 42 },
  title: { fontFamily: display, fontSize: 27, lineHeight: 35 },
  heading: { fontFamily: display, fontSize: 22, lineHeight: 29 },
  lead: { fontFamily: strong, fontSize: 17, lineHeight: 23 },
  input: { fontFamily: regular, fontSize: 16 },
  bodyStrong: { fontFamily: strong, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  button: { fontFamily: heavy, fontSize: 15, lineHeight: 20 },
  captionStrong: { fontFamily: strong, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: heavy,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
  tab: { fontFamily: strong, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

type TextPreset = keyof typeof TEXT_PRESETS;

const DISPLAY_MAX_FONT_SCALE = 1.5;
/** Baloo 2's ascent plus descent, as a multiple of `fontSize`. */
const DISPLAY_LINE_HEIGHT_RATIO = 1.602;
const GREEK_LETTER = /[\u0370-\u03ff]/;
const CYRILLIC_LETTER = /[\u0400-\u04ff]/;

/** Baloo 2 lacks Greek and Cyrillic, and Mulish lacks Greek; a glyph fallback would lose the weight. */
function getScriptOverride(text: string, { fontFamily }: TextStyle): TextStyle | null {
  if (GREEK_LETTER.test(text)) {
    return { fontFamily: undefined, fontWeight: fontFamily === regular ? "400" : "700" };
  }
  return fontFamily === display && CYRILLIC_LETTER.test(text) ? { fontFamily: heavy } : null;
}

/**
 * iOS takes all that `lineHeight` lacks of the font's own line height from the top, which lifts the
 * text and clips accents on capitals. This moves the text down by half of it, in the same space.
 */
function getBaselineCorrection({ fontFamily, fontSize, lineHeight }: TextStyle): TextStyle | null {
  if (Platform.OS !== "ios" || fontFamily !== display || !fontSize || !lineHeight) return null;
  const offset = (fontSize * DISPLAY_LINE_HEIGHT_RATIO - lineHeight) / 2;
  return { paddingTop: offset, marginBottom: -offset };
}

interface AppTextProps extends TextProps {
  preset?: TextPreset;
  color?: ColorName;
}

export function AppText({
  preset = "body",
  color = "textPrimary",
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const presetStyle = TEXT_PRESETS[preset];
  const override =
    typeof props.children === "string" ? getScriptOverride(props.children, presetStyle) : null;
  const textStyle = StyleSheet.flatten<TextStyle>([
    presetStyle,
    override,
    { color: colors[color] },
    style,
  ]);
  return (
    <Text
      maxFontSizeMultiplier={
        presetStyle.fontFamily === display ? DISPLAY_MAX_FONT_SCALE : undefined
      }
      style={{ ...textStyle, ...getBaselineCorrection(textStyle) }}
      {...props}
    />
  );
}
