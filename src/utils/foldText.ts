/** Lower-case letters by their folded form. A table, because `normalize` is slow on Android. */
const LETTERS_BY_FOLDED_FORM = {
  a: "àáâãäåāăąǎǟǡǻȁȃȧḁạảấầẩẫậắằẳẵặ",
  ae: "ǣǽæ",
  b: "ḃḅḇ",
  c: "çćĉċčḉ",
  d: "ďḋḍḏḑḓđð",
  e: "èéêëēĕėęěȅȇȩḕḗḙḛḝẹẻẽếềểễệəɛ",
  f: "ḟ",
  g: "ĝğġģǧǵḡǥ",
  h: "ĥȟḣḥḧḩḫẖħ",
  i: "ìíîïĩīĭįǐȉȋḭḯỉịı",
  ij: "ĳ",
  j: "ĵǰ",
  k: "ķǩḱḳḵ",
  l: "ĺļľḷḹḻḽłŀ",
  m: "ḿṁṃ",
  n: "ñńņňǹṅṇṉṋŋ",
  o: "òóôõöōŏőơǒǫǭǿȍȏȫȭȯȱṍṏṑṓọỏốồổỗộớờởỡợø",
  oe: "œ",
  p: "ṕṗ",
  r: "ŕŗřȑȓṙṛṝṟ",
  s: "śŝşšșṡṣṥṧṩẛſ",
  ss: "ß",
  t: "ţťțṫṭṯṱẗŧ",
  th: "þ",
  u: "ùúûüũūŭůűųưǔǖǘǚǜȕȗṳṵṷṹṻụủứừửữự",
  v: "ṽṿ",
  w: "ŵẁẃẅẇẉẘ",
  x: "ẋẍ",
  y: "ýÿŷȳẏẙỳỵỷỹ",
  z: "źżžǯẑẓẕʒ",
  α: "ά",
  ε: "έ",
  η: "ή",
  ι: "ΐίϊ",
  ο: "ό",
  σ: "ς",
  υ: "ΰϋύ",
  ω: "ώ",
  г: "ѓґ",
  е: "ѐё",
  и: "йѝ",
  к: "ќ",
  у: "ў",
  і: "ї",
};

const FOLDED_FORMS = new Map(
  Object.entries(LETTERS_BY_FOLDED_FORM).flatMap(([foldedForm, letters]) =>
    letters.split("").map((letter) => [letter, foldedForm] as const),
  ),
);

const NON_ASCII_CHARACTER = /[\u0080-\uffff]/g;
/** Combining accents, the soft hyphen and zero-width characters. */
const IGNORED_CHARACTERS = /[\u0300-\u036f]|[\u00ad\u200b-\u200f\u2060]/g;
/** Everything outside the digits and the Unicode blocks that hold letters. */
const SEPARATORS = /[^a-z0-9\u00df-\u00f6\u00f8-\u02af\u0386-\u1fbc\u3040-\ud7ff]+/g;

/**
 * The form in which texts are compared: lower-case words without diacritics, separated by single
 * spaces. Scripts are kept, so "Αθήνα" gives "αθηνα".
 */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, "")
    .replace(NON_ASCII_CHARACTER, (character) => FOLDED_FORMS.get(character) ?? character)
    .replace(SEPARATORS, " ")
    .trim();
}
