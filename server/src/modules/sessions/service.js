// What other modules call.
export { eraseUserSessions } from './deletion.js';
export { countScheduledSessions } from './queries.js';
export { findNextSession, getSession, listSessions } from './reading.js';
