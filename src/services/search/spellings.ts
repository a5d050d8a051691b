import { foldText } from "@/utils/foldText";

/** What people type for a letter that their keyboard lacks, where it differs from `foldText`. */
const DIGRAPHS: Record<string, string> = { ä: "ae", ö: "oe", ø: "oe", ü: "ue", å: "aa", đ: "dj" };

const APOSTROPHES = /['`´‘’ʼ]/g;
/** Only before another word: "st" alone is the start of Stuttgart. */
const SAINT_FORMS = /\b(?:st|ste|sainte|sankt|sint)(?= )/g;

function expandDigraphs(lowerCaseText: string): string {
  return lowerCaseText
    .replace(/[äöøüåđ]/g, (letter) => DIGRAPHS[letter]!)
    .replace(/([aou])\u0308/g, "$1e")
    .replace(/a\u030a/g, "aa");
}

function addVariants(texts: string[], getVariant: (text: string) => string): string[] {
  return [...new Set([...texts, ...texts.map(getVariant)])];
}

/**
 * The distinct folded spellings of a name or a query, `foldText(text)` first. Letters are expanded
 * (ü to ue) and never contracted, so the "ue" of Huelva and the "aa" of Aachen stay as they are.
 */
export function getSpellings(text: string): string[] {
  const withDigraphs = addVariants([text.toLowerCase()], expandDigraphs);
  const withoutApostrophes = addVariants(withDigraphs, (form) => form.replace(APOSTROPHES, ""));
  return addVariants(withoutApostrophes.map(foldText), (form) =>
    form.replace(SAINT_FORMS, "saint"),
  ).filter((spelling) => spelling !== "");
}
