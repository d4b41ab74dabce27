import { afterAll, afterEach, beforeAll, inject } from 'vitest';
import { createTestServer } from './createTestServer.js';

/**
 * Runs a server with its own database for the tests of the calling file. Responses are validated
 * against the OpenAPI file. Jobs run only when a test asks for them.
 *
 * @param {object} [options]
 * @param {Record<string, string>} [options.variables] Settings, by environment variable name.
 * @param {(settings: object) => object} [options.overrideAdapters]
 */
export function setUpTestServer(options) {
  const server = createTestServer();

  beforeAll(() =>
    server.start({
      ...options,
      templateDatabaseUrl: inject('templateDatabaseUrl'),
      shouldValidateResponses: true,
    })
  );

  afterEach(() => {
    server.clock.resetTime();
    server.mailer.isFailing = false;
    server.context.objectStore.isFailing = false;
    server.context.logger.level = server.context.settings.logLevel;
  });

  afterAll(() => server.stop());

  return server;
}
