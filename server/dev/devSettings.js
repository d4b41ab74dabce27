import path from 'node:path';
import { readSettings } from '../src/settings.js';
import { DEV_DATABASE_URL } from './databases.js';

/** Reads the production settings, with a development default for each required one. */
export function readDevSettings(environment) {
  return readSettings({
    DATABASE_URL: DEV_DATABASE_URL,
    PUBLIC_URL: `http://localhost:${environment.PORT ?? 4000}`,
    SECRET_KEY: 'development-only-secret-key-0123456789',
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'Roomtone <roomtone@example.com>',
    STORAGE_DIRECTORY: path.join(import.meta.dirname, '../.storage'),
    IP_REQUESTS_PER_HOUR: '1000000',
    PASSKEY_ORIGINS: `http://localhost:${environment.EXPO_PORT ?? 8081}`,
    LOG_LEVEL: 'warn',
    ...environment,
  });
}
