const { startTemporaryServer } = require('./temporaryServer');

module.exports = async function startSharedServer() {
  globalThis.temporaryServer = await startTemporaryServer();
  process.env.TEST_API_URL = globalThis.temporaryServer.url;
};
