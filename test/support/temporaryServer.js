const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

const ENTRY_PATH = path.join(__dirname, '../../server/dev/temporaryMain.js');

/** Starts the real server on a temporary database, in its own process. */
async function startTemporaryServer({ shouldSeed = false, hasBankAccount = false } = {}) {
  const flags = [shouldSeed && '--seed', hasBankAccount && '--bank-transfer'].filter(Boolean);
  const child = fork(ENTRY_PATH, flags, { execArgv: [] });
  const exitPromise = once(child, 'exit');
  const [message] = await Promise.race([once(child, 'message'), exitPromise]);
  if (!message?.url) {
    throw new Error(`The server exited during startup with exitCode=${message}`);
  }
  return {
    url: message.url,
    async stop() {
      child.disconnect();
      await exitPromise;
    },
  };
}

module.exports = { startTemporaryServer };
