import { createDiskObjectStore } from './adapters/diskObjectStore.js';
import { createFfmpegProcessor } from './adapters/ffmpegProcessor.js';
import { createLanguageModel } from './adapters/languageModel.js';
import { createS3ObjectStore } from './adapters/s3ObjectStore.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { systemClock } from './adapters/systemClock.js';
import { createLogger } from './http/logging.js';

/** Creates the production adapters. The dev entry and the tests replace some of them. */
export function createAdapters(settings) {
  const logger = createLogger(settings.logLevel);
  return {
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(settings),
    objectStore: settings.s3
      ? createS3ObjectStore(settings.s3)
      : createDiskObjectStore(settings.storageDirectory),
    languageModel: settings.aiEndpoint ? createLanguageModel(settings.aiEndpoint, logger) : null,
    mediaProcessor: createFfmpegProcessor(logger),
    paymentProvider: null,
  };
}
