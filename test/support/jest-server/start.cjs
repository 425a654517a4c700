const { fork } = require('node:child_process');

/** The server is an ES module, so it runs in its own process. All test files share it. */
module.exports = async function startServer() {
  const serverProcess = fork(`${__dirname}/server-process.ts`);
  globalThis.serverProcess = serverProcess;
  process.env.TEST_SERVER_URL = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (exitCode) => reject(new Error(`Test server exited with exitCode=${exitCode}`)));
  });
};
