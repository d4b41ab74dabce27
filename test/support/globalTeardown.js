module.exports = function stopSharedServer() {
  return globalThis.temporaryServer.stop();
};
