const { once } = require('node:events');

module.exports = async function stopServer() {
  const { testServer } = globalThis;
  // The server drops its database before it exits.
  if (testServer.kill()) await once(testServer, 'exit');
};
