export const LANGUAGES = ["en", "de", "fr", "it", "es", "nl", "pl", "cs", "da", "sv"] as const;

export type Language = (typeof LANGUAGES)[number];

export const FALLBACK_LANGUAGE: Language = "en";
