const { fork } = require('node:child_process');

/** Jest cannot import the server's ESM dependencies, so it runs in a child process. */
function startServer() {
  const child = fork(require.resolve('../../../dev/server/serverProcess.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  return new Promise((resolve, reject) => {
    child.once('message', (addresses) => resolve({ child, addresses }));
    child.once('exit', (code) =>
      reject(new Error(`The test server exited with code ${code}`)),
    );
  });
}

/** Starts one server, with its own database, per Jest worker. */
module.exports = async ({ maxWorkers }) => {
  const servers = await Promise.all(
    Array.from({ length: maxWorkers }, startServer),
  );
  globalThis.serverProcesses = servers.map(({ child }) => child);
  process.env.TEST_SERVERS = JSON.stringify(
    servers.map(({ addresses }) => addresses),
  );
};
