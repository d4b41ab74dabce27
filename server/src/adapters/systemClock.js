/**
 * @typedef {object} Clock
 * @property {() => Date} getCurrentTime
 */

/** @type {Clock} */
export const systemClock = { getCurrentTime: () => new Date() };
