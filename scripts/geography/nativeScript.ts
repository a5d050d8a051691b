import anyAscii from "any-ascii";
import { distance } from "fastest-levenshtein";
import type { CountryCode } from "@/constants/countries";

interface Alphabet {
  /** Matches a name that uses only this alphabet. */
  pattern: RegExp;
  /** Letters that foreign or careless spellings drop; they decide between equally close names. */
  distinctiveLetters: RegExp;
  /** Where the customary romanisation differs from that of any-ascii. Applied in order. */
  romanizations: [RegExp, string][];
}

/** Edit distance, relative to the name's length, above which an alternate is another name. */
const MAX_RELATIVE_DISTANCE = 0.4;

const GREEK: Alphabet = {
  pattern: /^[Α-ΩΆΈΉΊΌΎΏ][Α-ΩΆΈΉΊΌΎΏά-ώΐ .'’-]+$/,
  distinctiveLetters: /[ΆΈΉΊΌΎΏάέήίόύώΐ]/g,
  romanizations: [
    [/ο[υύ]/g, "ou"],
    [/(?<=[αε])[υύ](?=[θκξπστφχψ])/g, "f"],
    [/(?<=[αε])[υύ]/g, "v"],
    [/χ/g, "ch"],
  ],
};

// prettier-ignore
const ALPHABETS: Partial<Record<CountryCode, Alphabet>> = {
  BG: {
    pattern: /^[А-Я][А-Яа-ъьюя .-]+$/,
    distinctiveLetters: /[ъщя]/g,
    romanizations: [[/ия$/, "ia"], [/ъ/g, "a"], [/х/g, "h"], [/й/g, "y"], [/щ/g, "sht"], [/ц/g, "ts"]],
  },
  CY: GREEK,
  GR: GREEK,
  MK: {
    pattern: /^[А-ИК-ШЃЅЈЉЊЌЏ][А-ИК-Ша-ик-шЃЅЈЉЊЌЏѓѕјљњќџ .-]+$/,
    distinctiveLetters: /[ЃЅЌѓѕќ]/g,
    romanizations: [[/ј/g, "j"], [/ч/g, "c"], [/ш/g, "s"], [/ж/g, "z"], [/ц/g, "c"], [/х/g, "h"]],
  },
  UA: {
    pattern: /^(?!.*[жчшщ]ь)[А-ЩЮЯҐЄІЇ][А-ЩЮЯҐЄІЇа-щьюяґєії .'’ʼ-]+$/,
    distinctiveLetters: /[ҐЄІЇґєіїь]/g,
    romanizations: [
      [/г/g, "h"], [/и/g, "y"], [/^є/, "ye"], [/є/g, "ie"], [/[їй]/g, "i"],
      [/^ю/, "yu"], [/ю/g, "iu"], [/^я/, "ya"], [/я/g, "ia"], [/ц/g, "ts"],
    ],
  },
};

function toLetters(name: string): string {
  return anyAscii(name)
    .toLowerCase()
    .replace(/[^a-z]/g, "");
}

function romanize(name: string, { romanizations }: Alphabet): string {
  return toLetters(
    romanizations.reduce(
      (text, [pattern, latin]) => text.replace(pattern, latin),
      name.toLowerCase(),
    ),
  );
}

/** The alternate in the country's script that romanises closest to `name`; null without one. */
export function findNativeName(
  name: string,
  alternateNames: string[],
  countryCode: CountryCode,
): string | null {
  const alphabet = ALPHABETS[countryCode];
  if (!alphabet) return null;
  const letters = toLetters(name);
  const [best] = alternateNames
    .filter(
      (alternate) => alphabet.pattern.test(alternate) && alternate !== alternate.toUpperCase(),
    )
    .map((alternate) => ({
      alternate,
      cost: distance(letters, romanize(alternate, alphabet)),
      distinctiveCount: alternate.match(alphabet.distinctiveLetters)?.length ?? 0,
    }))
    .sort(
      (first, second) =>
        first.cost - second.cost || second.distinctiveCount - first.distinctiveCount,
    );
  return best && best.cost <= letters.length * MAX_RELATIVE_DISTANCE ? best.alternate : null;
}
