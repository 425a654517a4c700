const { fork } = require('node:child_process');
const { once } = require('node:events');

/**
 * The server is an ES module, so it runs in its own process, on its own database. With `smtpUrl` it uses the real SMTP
 * adapter in place of the fake mailer.
 */
exports.forkServer = async function forkServer({ smtpUrl } = {}) {
  const serverProcess = fork(`${__dirname}/server-process.ts`, smtpUrl === undefined ? [] : [smtpUrl]);
  const url = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (exitCode) => reject(new Error(`Test server exited with exitCode=${exitCode}`)));
  });
  return {
    url,
    async stopServer() {
      serverProcess.disconnect();
      await once(serverProcess, 'exit');
    },
  };
};
