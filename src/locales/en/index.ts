import core from "./core.json";
import emergency from "./emergency.json";
import quiz from "./quiz.json";
import rules from "./rules.json";
import saved from "./saved.json";
import search from "./search.json";
import settings from "./settings.json";
import zones from "./zones.json";

export default { ...core, emergency, quiz, rules, saved, search, settings, zones };
