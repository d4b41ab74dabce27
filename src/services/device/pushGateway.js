/**
 * @typedef {{ text: string, linkPath: string }} PushMessage
 *
 * @typedef {object} PushGateway
 * @property {() => Promise<void>} register
 * @property {(callback: (message: PushMessage) => void) => () => void} onMessage
 */

/**
 * No push vendor is configured, so this gateway registers nothing and delivers nothing.
 *
 * @type {PushGateway}
 */
export const inactivePushGateway = {
  register: async () => {},
  onMessage: () => () => {},
};
