import { createDevAdapters } from '../../dev/createDevAdapters.js';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { readDevSettings } from '../../dev/devSettings.js';
import { createContext } from '../../src/createContext.js';

/** Migrates one database, which every test file copies. */
export default async function createTemplateDatabase(project) {
  const databaseUrl = await createTemporaryDatabase();
  const settings = readDevSettings({ DATABASE_URL: databaseUrl });
  const { database } = await createContext({ settings, adapters: createDevAdapters(settings) });
  await database.close();
  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
