import { parseArgs } from "node:util";
import { createRepositories, type Repositories } from "@/services/data/repositories";
import { openDatasetDirectory } from "../build/datasetDirectory";
import { GENERATED_DIRECTORY } from "../build/directories";
import { parseChoice } from "../query/parseArguments";
import { getStats, QUERY_COMMANDS } from "../query/queryCommands";
import { runCommand } from "./runCommand";

const COMMAND_NAMES = ["get-stats", ...Object.keys(QUERY_COMMANDS)];
const USAGE = `Usage: npm run -s data:query -- [--data-directory PATH] COMMAND ARG...
Commands: ${COMMAND_NAMES.join(", ")}`;

async function queryData(): Promise<void> {
  // `parseArgs` would take a southern latitude for an option; a leading space makes it positional.
  const args = process.argv
    .slice(2)
    .map((argument) => (/^-\d/.test(argument) ? ` ${argument}` : argument));
  const { values, positionals } = parseArgs({
    args,
    options: { "data-directory": { type: "string", default: GENERATED_DIRECTORY } },
    allowPositionals: true,
  });
  const [commandText, ...queryArguments] = positionals;
  if (commandText === undefined) throw new Error(USAGE);
  const commandName = parseChoice(commandText, COMMAND_NAMES, "command");

  let repositories: Repositories | undefined;
  const getRepositories = () =>
    (repositories ??= createRepositories(openDatasetDirectory(values["data-directory"])));

  const command = QUERY_COMMANDS[commandName];
  if (!command) return console.log(JSON.stringify(await getStats(getRepositories())));
  if (queryArguments.length === 0) throw new Error(`${commandName} needs at least one ARG`);
  for (const argument of queryArguments)
    console.log(JSON.stringify(await command(argument, getRepositories)));
}

void runCommand("data:query", queryData);
