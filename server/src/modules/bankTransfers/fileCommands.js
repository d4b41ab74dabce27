import { readFile, rm, writeFile } from 'node:fs/promises';
import { sumAmounts } from '../../formats/money.js';
import { StartupError } from '../../startupErrors.js';
import { addRepeatedEntry } from './repeatedEntries.js';
import { formatEntry, formatEuros, formatOutcomes } from './reports.js';
import { importStatement } from './statements.js';
import { createTransferFile, getTransferFile } from './transferFiles.js';

const OWNER_ONLY_MODE = 0o600;

function readStatementFile(inputPath) {
  return readFile(inputPath).catch((error) => {
    throw new StartupError(`Cannot read inputPath=${inputPath}: ${error.code}`);
  });
}

async function importStatementFile(context, inputPath) {
  const bytes = await readStatementFile(inputPath);
  return { output: formatOutcomes(await importStatement(context, bytes)) };
}

async function addRepeatFromFile(context, entryId, inputPath) {
  const bytes = await readStatementFile(inputPath);
  return { output: formatEntry(await addRepeatedEntry(context, { entryId, bytes })) };
}

/**
 * The path is reserved first, so an unusable one claims no transfer. The content is written after
 * the commit, so no file holds a transfer that a later export could claim again.
 */
async function writeTransferFile(outputPath, loadFile) {
  await writeFile(outputPath, '', { flag: 'wx', mode: OWNER_ONLY_MODE }).catch((error) => {
    throw new StartupError(`Cannot create outputPath=${outputPath} as a new file: ${error.code}`);
  });
  const file = await loadFile().catch(async (error) => {
    await rm(outputPath);
    throw error;
  });
  if (!file) {
    await rm(outputPath);
    return { output: 'There is no transfer to write.' };
  }
  await writeFile(outputPath, file.xml, { flush: true }).catch((error) => {
    throw new StartupError(`Writing failed with ${error.code}. Run rewrite-file ${file.id}`);
  });
  const lines = [
    `File: ${file.id}`,
    `Transfers: ${file.transfers.length}`,
    `Total: ${formatEuros(sumAmounts(file.transfers))}`,
  ];
  return { output: lines.join('\n') };
}

export default [
  {
    name: 'import-statement',
    parameters: ['inputPath'],
    description: 'Reads a camt.053 statement: confirms orders, and settles or returns transfers.',
    run: importStatementFile,
  },
  {
    name: 'add-repeat',
    parameters: ['entryId', 'inputPath'],
    description: 'Adds the second booking of an entry from list-repeats, read from its statement.',
    run: addRepeatFromFile,
  },
  {
    name: 'export-transfers',
    parameters: ['outputPath'],
    description: 'Writes the unsent payouts, refunds and verifications to a new pain.001 file.',
    run: (context, outputPath) => writeTransferFile(outputPath, () => createTransferFile(context)),
  },
  {
    name: 'rewrite-file',
    parameters: ['fileId', 'outputPath'],
    description: 'Writes a lost or refused pain.001 file again, with the same message id.',
    run: (context, fileId, outputPath) =>
      writeTransferFile(outputPath, () => getTransferFile(context, { fileId })),
  },
];
