import { AppError } from '../../utils/errors';

// UserCancelled on iOS and Android; NotAllowedError in the WebAuthn standard.
const CANCELLATION_PATTERN = /cancel|NotAllowedError/i;

/**
 * Both methods take the server's WebAuthn options, and resolve to null when the user cancels.
 *
 * @typedef {object} PasskeyClient
 * @property {(options: object) => Promise<object | null>} createCredential
 * @property {(options: object) => Promise<object | null>} getCredential
 */

async function requestCredential(methodName, options) {
  try {
    // Required on first use, because the import throws where the native module is missing.
    return await require('react-native-passkeys')[methodName](options);
  } catch (cause) {
    if (CANCELLATION_PATTERN.test(`${cause.name} ${cause.code} ${cause.message}`)) {
      return null;
    }
    throw new AppError({ code: 'passkey_unavailable', detail: `${methodName} failed` }, { cause });
  }
}

/** @type {PasskeyClient} */
export const nativePasskeyClient = {
  createCredential: (options) => requestCredential('create', options),
  getCredential: (options) => requestCredential('get', options),
};
