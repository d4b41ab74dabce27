import { createDatabase } from './database/createDatabase.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { createBankTransferProvider } from './modules/bankTransfers/provider.js';
import { createDatabaseUrlError } from './startupErrors.js';

/**
 * What every route, service function, job and command receives: the settings, the database and
 * the adapters of createAdapters.js.
 *
 * @typedef {ReturnType<typeof import('./createAdapters.js').createAdapters> & {
 *   settings: ReturnType<typeof import('./settings.js').readSettings>,
 *   database: ReturnType<typeof createDatabase>,
 * }} Context
 */

/**
 * Connects to the database and migrates it.
 *
 * @returns {Promise<Context>}
 */
export async function createContext({ settings, adapters }) {
  const { databaseUrl, databasePoolSize } = settings;
  const { logger } = adapters;
  const database = createDatabase({ databaseUrl, poolSize: databasePoolSize, logger });
  try {
    await database.pool.query('SELECT 1');
  } catch (error) {
    throw createDatabaseUrlError(error);
  }
  await migrateDatabase(database, logger);
  // This provider keeps its records in the database, so it cannot be created with the adapters.
  const paymentProvider = settings.bankAccount
    ? createBankTransferProvider({ database, settings })
    : adapters.paymentProvider;
  return { ...adapters, paymentProvider, settings, database };
}
