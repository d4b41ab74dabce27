import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { createDatabaseUrlError } from '../src/startupErrors.js';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/roomtone_dev';

const UNKNOWN_DATABASE_CODE = '3D000';

function replaceDatabaseName(databaseUrl, databaseName) {
  return Object.assign(new URL(databaseUrl), { pathname: databaseName }).href;
}

function getQuotedName(databaseUrl) {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runStatement(databaseUrl, statement) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function runMaintenanceStatement(databaseUrl, statement) {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement).catch((error) => {
    throw createDatabaseUrlError(error);
  });
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_CODE) {
      throw createDatabaseUrlError(error);
    }
    await createDatabase(databaseUrl);
  }
}

function createDatabase(databaseUrl, templateUrl) {
  const template = templateUrl ? getQuotedName(templateUrl) : 'template0';
  const statement = `CREATE DATABASE ${getQuotedName(databaseUrl)} TEMPLATE ${template} ENCODING UTF8`;
  return runMaintenanceStatement(databaseUrl, statement);
}

/** Creates a uniquely named database beside the dev database and returns its URL. */
export async function createTemporaryDatabase(templateUrl) {
  const databaseName = `roomtone_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, databaseName);
  await createDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}

export function dropDatabase(databaseUrl) {
  const statement = `DROP DATABASE ${getQuotedName(databaseUrl)} WITH (FORCE)`;
  return runMaintenanceStatement(databaseUrl, statement);
}
