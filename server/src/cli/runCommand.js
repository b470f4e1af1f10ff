import { parseArgs } from 'node:util';
import { readSettings, SettingError } from '../config/settings.js';
import { COMMANDS } from './commands.js';
import { HELP } from './help.js';

const EXIT = { done: 0, failed: 1, misused: 2 };

class UsageError extends Error {
  constructor(problem) {
    super(`${problem} See lead-capture-crm --help.`);
  }
}

function readCommand({ values: options, positionals: [name = 'start', ...rest] }) {
  const command = COMMANDS.get(name);
  if (!command) throw new UsageError(`There is no command "${name}".`);
  const stray = Object.keys(options).find(
    (flag) => !command.flags.includes(flag) || options[flag] !== true,
  );
  if (stray) throw new UsageError(`"${name}" has no such option: --${stray}.`);
  if (rest.length !== (command.needs ? 1 : 0)) {
    throw new UsageError(`"${name}" takes ${command.needs ?? 'no argument'}.`);
  }
  return (settings) => command.run(settings, { argument: rest[0], options });
}

/** Runs the `lead-capture-crm` command to its end, and gives its exit code. */
export async function runCommand(args, { env, webFolder }) {
  const parsed = parseArgs({ args, strict: false });
  try {
    if (parsed.values.help || parsed.values.h || parsed.positionals[0] === 'help')
      console.log(HELP);
    else await readCommand(parsed)({ ...readSettings(env), webFolder });
    return EXIT.done;
  } catch (error) {
    console.error(error.message);
    return error instanceof UsageError || error instanceof SettingError
      ? EXIT.misused
      : EXIT.failed;
  }
}
