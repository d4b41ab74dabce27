import pino from 'pino';
import { createAdapters } from '../src/createAdapters.js';
import { createFailableObjectStore } from './failableObjectStore.js';
import { createFakePaymentProvider } from './payments/fakePaymentProvider.js';
import { scriptedLanguageModel } from './scriptedLanguageModel.js';

/** The production adapters, with a stand-in for each one that needs an outside service. */
export function createDevAdapters(settings) {
  const adapters = createAdapters(settings);
  return {
    ...adapters,
    // Unlike the production logger, this one prints error messages.
    logger: pino({ level: settings.logLevel, serializers: { error: (error) => error?.stack } }),
    languageModel: adapters.languageModel ?? scriptedLanguageModel,
    objectStore: createFailableObjectStore(adapters.objectStore),
    paymentProvider: createFakePaymentProvider(settings),
  };
}
