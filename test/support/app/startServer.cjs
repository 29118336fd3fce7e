const { fork } = require('node:child_process');

/** Jest cannot import the server's ESM dependencies, so it runs in a child process. */
module.exports = async () => {
  const child = fork(require.resolve('../../../dev/server/serverProcess.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const addresses = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (code) =>
      reject(new Error(`The test server exited with code ${code}`)),
    );
  });
  globalThis.serverProcess = child;
  process.env.TEST_SERVER = JSON.stringify(addresses);
};
