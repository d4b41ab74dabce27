import { createAdapters } from './createAdapters.js';
import { createContext } from './createContext.js';
import { HttpError } from './http/errors.js';
import { importModuleFiles } from './modules/importModuleFiles.js';
import { readSettings } from './settings.js';
import { exitWithError, StartupError } from './startupErrors.js';

/**
 * An entry of a module's commands.js.
 *
 * @typedef {object} Command
 * @property {string} name
 * @property {string[]} parameters The names of its positional arguments.
 * @property {string} description
 * @property {(context: object, ...values: string[]) => Promise<{ output: string, exitCode?: number }>} run
 */

function formatUsage(commands) {
  const lines = commands.map(({ name, parameters, description }) => {
    const signature = [name, ...parameters.map((parameter) => `<${parameter}>`)].join(' ');
    return `  ${signature}\n      ${description}`;
  });
  return ['Usage: node server/src/operator.js <command>', ...lines].join('\n');
}

try {
  const [commandName, ...values] = process.argv.slice(2);
  const commands = (await importModuleFiles('commands.js')).flat();
  const command = commands.find(({ name }) => name === commandName);
  if (command?.parameters.length !== values.length) {
    throw new StartupError(formatUsage(commands));
  }

  const settings = readSettings(process.env);
  const context = await createContext({ settings, adapters: createAdapters(settings) });
  const { output, exitCode = 0 } = await command.run(context, ...values);
  console.log(output);
  process.exitCode = exitCode;
  await context.database.close();
} catch (error) {
  exitWithError(error instanceof HttpError ? new StartupError(error.message) : error);
}
