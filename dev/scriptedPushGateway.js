const MESSAGE_INTERVAL_MS = 120_000;
const MESSAGES = [
  { text: 'Scripted push: see what’s new in your Circle', linkPath: '/my-studio?segment=circle' },
  { text: 'Scripted push: check your sales', linkPath: '/get-paid' },
];

/**
 * Fires each scripted message once, two minutes apart.
 *
 * @returns {import('../src/services/device/pushGateway').PushGateway}
 */
export function createScriptedPushGateway() {
  return {
    register: async () => {},
    onMessage(callback) {
      const timers = MESSAGES.map((message, index) =>
        setTimeout(() => callback(message), (index + 1) * MESSAGE_INTERVAL_MS)
      );
      return () => timers.forEach((timer) => clearTimeout(timer));
    },
  };
}
