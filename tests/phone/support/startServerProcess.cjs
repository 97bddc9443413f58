const { fork } = require('node:child_process');

/** The server runs in its own process because Jest resolves modules as React Native does. */
module.exports = async function startServerProcess() {
  const serverProcess = fork(`${__dirname}/serveDemoShop.ts`, { execArgv: ['--import', 'tsx'] });
  globalThis.serverProcess = serverProcess;

  process.env.TEST_SERVER = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
  });
};
