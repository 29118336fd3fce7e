const { once } = require('node:events');

module.exports = () =>
  Promise.all(
    globalThis.serverProcesses.map((child) => {
      child.disconnect();
      return once(child, 'exit');
    }),
  );
