import { importModuleFiles } from '../../src/modules/importModuleFiles.js';

/** Runs an operator's command, and resolves to its `output` and `exitCode`. */
export async function runOperatorCommand(server, commandName, ...values) {
  const commands = (await importModuleFiles('commands.js')).flat();
  return commands.find(({ name }) => name === commandName).run(server.context, ...values);
}
