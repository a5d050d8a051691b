import { foldText } from "@/utils/foldText";

// Patterns match whole words of a name folded by `foldText`; `*` stands for any letters. A bare
// animal noun is listed only where it is not also a common family, street or brand name.

// prettier-ignore
const HORSE_PATTERNS = [
  "pferde*", "am pferd", "equine", "*equine", "equin", "equins", "equina", "equino", "equinos", "equini",
  "equidos", "equides", "horsevet*", "horsemanship", "horses", "horse (clinic|hospital|vets?)",
  "chevaux", "(de|para) (caballos|cavalos)", "(per|dei|del) cavall[io]", "ippiatric*",
  "paard", "paarden*", "hest", "heste(klinik|hospital|praksis|dyrl)*", "hast", "hast(klinik|sjukhus|akut|veterin|praktik)*",
  "*hevos(klinikka|sairaala|ten)", "koni", "pro kone", "logyogyasz*", "loklinika", "за коне", "конеи",
];

// prettier-ignore
const LIVESTOCK_PATTERNS = [
  "nutztier*", "grosstier*", "grossvieh*", "rinder(praxis|klinik|gesundheit*)?", "schweine(praxis|klinik|doc|gesundheit*)?",
  "geflugel*", "wiederkauer*", "livestock", "poultry", "(farm|large) animals?", "farm (vets|health)",
  "bovins?", "bovin[io]s?", "animaux de rente", "(grandi animali|animali da reddito)", "grandes animales",
  "landbouwhuisdier*", "rundvee*", "zwierzat gospodarskich", "duzych zwierzat", "hospodarsk* zvirat*", "stordjur*",
  "haszonallat*",
];

// prettier-ignore
const WILDLIFE_PATTERNS = [
  "wildlife", "wildtier*", "wildvogel*", "greifvogel*", "bird of prey", "faune sauvage", "animaux sauvages",
  "selvatic[aio]", "recupero fauna", "fauna (silvestre|salvaje|selvagem)", "animales (silvestres|salvajes)",
  "dzikich", "dzikie zwierzeta", "wilde dieren", "wildopvang", "диких тварин",
  "animais selvagens", "igel(station|zentrum|hilfe|kiste)", "osrodek rehabilitacji zwierzat",
];

// prettier-ignore
const EXOTIC_PATTERNS = [
  "exotics?", "exoten*", "exotische*", "exotiques?", "exotic[oa]s?", "esotic[io]", "egzotyczn*", "exoty", "exotick*",
  "egzotikus", "eksotisk*", "exotisk*", "екзотичн*", "nac", "reptilien*", "reptiles?", "rettili", "avian",
  "fur (vogel|fische)", "vogel(praxis|klinik|medizin|praktijk|kliniek)", "zierfisch*", "taubenklinik", "fishdoc",
];

// prettier-ignore
const CAT_PATTERNS = [
  "katzen(praxis|klinik|ambulanz|tierarzt*|medizin|zentrum)", "fur katzen", "(for|just|exclusively|only) cats", "cats only",
  "cats? (clinic|hospital|vets?|practice|care)", "catvet", "feline", "felin", "felin[ao]s?", "vetfelin", "pour (les )?chats",
  "(clinique|veterinaire) du chat$", "(hospital|consultorio|clinica) do gato", "(per|solo) gatti", "para gatos",
  "katten(kliniek|praktijk|dierenarts*|zorg)", "katte?klinik*", "kissaklinikka", "dla kotow", "pro kocky",
];

/** Words for dogs, pets and small animals, which outweigh the patterns above. */
// prettier-ignore
const DOG_PATTERNS = [
  "*kleintier*", "klein (und|u)", "*hund*", "small", "dogs?", "pets?", "companion", "canin*", "chiens?", "(petits )?animaux de compagnie",
  "petits animaux", "(et|y|e) compa(gnie|nia|gnia)", "can[ei]", "piccoli animali", "affezione", "perros?", "pequen[oa]s", "mascotas", "caes", "cao",
  "hond*", "huisdier*", "gezelschapsdier*", "kleine (huis)?dieren", "smadyr*", "smadjur*", "pienelain*", "koir*",
  "psow", "psa", "pies", "psy", "malych", "mala zvirata", "kisallat*", "kutya*", "собак*", "кучета",
];

/** Names that contain a species word without meaning the patients. */
// prettier-ignore
const UNRELATED_PATTERNS = [
  "(white|black|red|grey|iron) horses?", "pferde(markt|weide|koppel|bach|berg|strasse|weg)*",
  "paarden(markt|straat|wei*)", "nouveaux animaux de compagnie", "san felino",
  // "X Vets and Equine Centre" adds a service to a general practice.
  "vets (and )?(equine centre|exotic referrals)",
];

function compilePatterns(patterns: string[], flags = ""): RegExp {
  const alternatives = patterns.join("|").replaceAll("*", "[^ ]*");
  return new RegExp(`(?<![^ ])(?:${alternatives})(?![^ ])`, flags);
}

const OTHER_SPECIES = compilePatterns([
  ...HORSE_PATTERNS,
  ...LIVESTOCK_PATTERNS,
  ...WILDLIFE_PATTERNS,
  ...EXOTIC_PATTERNS,
  ...CAT_PATTERNS,
]);
const DOGS = compilePatterns(DOG_PATTERNS);
const UNRELATED = compilePatterns(UNRELATED_PATTERNS, "g");

/** Whether a vet's `name` says horses, livestock, wildlife, exotics or cats, and not dogs. */
export function namesOtherSpeciesOnly(name: string): boolean {
  const words = foldText(name).replace(UNRELATED, "");
  return OTHER_SPECIES.test(words) && !DOGS.test(words);
}
