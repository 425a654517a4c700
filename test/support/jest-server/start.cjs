const { forkServer } = require('./fork-server.cjs');

/** All test files share this server. */
module.exports = async function startServer() {
  globalThis.sharedServer = await forkServer();
  process.env.TEST_SERVER_URL = globalThis.sharedServer.url;
};
