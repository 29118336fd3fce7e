const { once } = require('node:events');

module.exports = () => {
  globalThis.serverProcess.disconnect();
  return once(globalThis.serverProcess, 'exit');
};
